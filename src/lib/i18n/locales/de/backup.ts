export const backup = {
  title: "Sichern",
  never: "Noch nie",
  daysAgo_one: "Vor {{count}} Tag",
  daysAgo_other: "Vor {{count}} Tagen",
  contents: { people: "Personen", pictures: "Fotos und Skizzen", lastBackup: "Letztes Backup" },
  intro: {
    title: "Eine Kopie für alle Fälle",
    message:
      "Dein Notizbuch gibt es nur auf diesem Gerät. Ein Backup ist eine Datei, die alles zurückbringt.",
  },
  empty: {
    title: "Noch nichts zu sichern",
    message: "Füge zuerst eine Person hinzu oder stelle ein Backup wieder her.",
  },
  notEncrypted:
    "Die Datei ist nicht verschlüsselt. Wer sie hat, kann sie lesen. Bewahre sie gut auf.",
  start: "Jetzt sichern",
  startAgain: "Erneut sichern",
  progress: "Backup wird erstellt…",
  shared: {
    title: "Ist die Datei sicher abgelegt?",
    message:
      "Sie hilft nur, wenn du sie gespeichert oder verschickt hast. Hast du das Teilen abgebrochen, sichere noch einmal.",
  },
  missingPictures_one: "{{count}} Bild fehlte auf diesem Gerät und ist nicht in der Datei.",
  missingPictures_other: "{{count}} Bilder fehlten auf diesem Gerät und sind nicht in der Datei.",
  failure: {
    title: "Backup fehlgeschlagen",
    message: "Deine Einträge sind sicher. Prüfe den freien Speicher und versuch es noch einmal.",
  },
  suggestion: {
    newPeople_one: "{{count}} Person ohne Backup.",
    newPeople_other: "{{count}} Personen ohne Backup.",
    oldChanges: "Deine Änderungen sind seit einem Monat nicht gesichert.",
    dismiss: "Backup-Hinweis ausblenden",
  },
}

export const restore = {
  title: "Wiederherstellen",
  intro: {
    title: "Hol dein Notizbuch zurück",
    message: "Wähle ein Namepeg-Backup. Du siehst den Inhalt, bevor sich etwas ändert.",
  },
  chooseFile: "Datei auswählen",
  reading: "Backup wird geprüft…",
  applying: "Wird wiederhergestellt…",
  backupDate: "Backup vom {{date}}, {{time}}",
  modeLabel: "Art der Wiederherstellung",
  modes: { merge: "Ergänzen", replace: "Ersetzen" },
  explanations: {
    merge:
      "Das Backup kommt zu deinen Einträgen hinzu. Steht eine Person in beiden, bleibt die neuere Version. Deine Einstellungen ändern sich nicht.",
    replace:
      "Alle Einträge in deinem Notizbuch werden entfernt, dann wird das Backup samt Einstellungen geladen. App-Sperre, Privatsphäre in Mitteilungen und Kauf bleiben, wie sie sind.",
  },
  changes: {
    added_one: "{{count}} Person kommt hinzu",
    added_other: "{{count}} Personen kommen hinzu",
    updated_one: "{{count}} Person erhält den Stand des Backups",
    updated_other: "{{count}} Personen erhalten den Stand des Backups",
    unchanged_one: "{{count}} Person bleibt unverändert",
    unchanged_other: "{{count}} Personen bleiben unverändert",
    removed_one: "{{count}} Person wird entfernt",
    removed_other: "{{count}} Personen werden entfernt",
  },
  confirmReplace: {
    title: "Dein ganzes Notizbuch ersetzen?",
    foldersOnly:
      "Deine Ordner werden entfernt. Zurück kommt nur, was im Backup ist. Das lässt sich nicht rückgängig machen.",
    message_one:
      "{{count}} Person wird samt Bildern, Erinnerungen und Follow-ups entfernt, ebenso deine Ordner. Zurück kommt nur, was im Backup ist. Das lässt sich nicht rückgängig machen.",
    message_other:
      "Alle {{count}} Personen werden samt Bildern, Erinnerungen und Follow-ups entfernt, ebenso deine Ordner. Zurück kommt nur, was im Backup ist. Das lässt sich nicht rückgängig machen.",
  },
  done: {
    title: "Backup wiederhergestellt",
    message_one: "Dein Notizbuch enthält jetzt {{count}} Person.",
    message_other: "Dein Notizbuch enthält jetzt {{count}} Personen.",
    showPeople: "Personen ansehen",
  },
  defaultFollowUpLabel: "Wieder melden",
  nothingChanged: "In deinem Notizbuch wurde nichts geändert.",
  unreadable: "Dieses Backup ist nicht lesbar",
  newerVersion: {
    title: "Dieses Backup braucht eine neuere App",
    message:
      "Es stammt aus einer neueren Version von Namepeg. Aktualisiere die App und versuch es noch einmal.",
  },
  failure: {
    title: "Wiederherstellen fehlgeschlagen",
    message: "Prüfe den freien Speicher und versuch es noch einmal.",
  },
  faults: {
    empty: "Die Datei ist leer.",
    truncated:
      "Die Datei bricht mittendrin ab. Vielleicht wurde sie nicht vollständig kopiert oder geladen.",
    syntax: "Die Datei ist beschädigt oder kein JSON-Text in UTF-8.",
    notBackup: "Die Datei ist kein Namepeg-Backup.",
    missingValue: "{{path}} fehlt.",
    invalidValue: "{{path}} hat einen unzulässigen Wert.",
    invalidTime: "{{path}} ist keine Zeitangabe wie 2027-01-13T10:00:00Z.",
    invalidImage: "Das Bild bei {{path}} ist beschädigt.",
    tooLong: "{{path}} ist länger als {{limit, number}} Zeichen.",
    duplicate: "{{path}} wiederholt einen früheren Eintrag.",
    brokenReference: "{{path}} verweist auf etwas, das in der Datei fehlt.",
    tooManyEntries: "{{path}} hat mehr als die erlaubten {{limit, number}} Einträge.",
    imageTooLarge: "Ein Bild ist größer als die erlaubten {{limit}} MB.",
    entryTooLarge: "Ein Eintrag ist größer als die erlaubten {{limit}} MB.",
    textTooLarge: "Der Text in der Datei ist größer als die erlaubten {{limit}} MB.",
    tooDeep: "Die Datei ist tiefer verschachtelt als die erlaubten {{limit}} Ebenen.",
  },
}

export const pdf = {
  export: "PDF exportieren",
  noPeople: "Füge zuerst eine Person hinzu. Das PDF zeigt alle, die du getroffen hast.",
  emptyFolder: "Füge diesem Ordner zuerst eine Person hinzu.",
  layouts: {
    grid: { label: "Gesichter und Namen", description: "Als Raster, für Klasse oder Team" },
    list: { label: "Liste", description: "Mit Eselsbrücke, Ort, Datum und Notiz" },
  },
  progress: "PDF wird erstellt…",
  failure: {
    title: "PDF-Export fehlgeschlagen",
    message:
      "Prüfe den freien Speicher. Bei sehr vielen Personen exportierst du am besten die Ordner einzeln.",
  },
  title: "Wen ich getroffen habe",
  subtitle_one: "{{count}} Person · {{date}}",
  subtitle_other: "{{count}} Personen · {{date}}",
  pageLabel: "Seite {{page}} von {{pageCount}}",
  columns: { name: "Name", hook: "Eselsbrücke", place: "Ort", date: "Datum", note: "Notiz" },
}
