export const purchase = {
  title: "Upgrade",
  buy: "Kaufen",
  buyForPrice: "Für {{price}} kaufen",
  restore: "Kauf wiederherstellen",
  restoring: "Prüfen…",
  restored: "Dein Kauf ist wiederhergestellt",
  lastFreeSlot: "Das ist der letzte deiner {{limit}} Gratis-Plätze.",
  noFreeSlot: "Deine {{limit}} Gratis-Plätze sind belegt. Zahle einmal und speichere mehr.",
  offer: {
    title: "Platz für alle, die du triffst",
    message: "Die ersten {{limit}} Personen sind gratis. Ein Kauf hebt das Limit für immer auf.",
  },
  benefits: {
    people: { title: "Beliebig viele Personen", description: "Alles andere ist ohnehin gratis" },
    payment: { title: "Einmal zahlen", description: "Kein Abo, nichts zu kündigen" },
    privacy: { title: "Weiterhin privat", description: "Kein Konto, keine Werbung, kein Tracking" },
  },
  outcomes: {
    cancelled: "Abgebrochen. Dir wurde nichts berechnet.",
    pending: "Dein Kauf wartet auf Freigabe. Danach wird Namepeg freigeschaltet.",
    failed: "Der Kauf hat nicht geklappt. Versuch es noch einmal.",
    unavailable: "Der Store ist nicht erreichbar. Prüfe deine Verbindung und dein Store-Konto.",
    notFound: "Für dieses Store-Konto wurde kein Kauf gefunden.",
    restoreFailed: "Dein Kauf ließ sich nicht wiederherstellen. Versuch es noch einmal.",
  },
  success: {
    title: "Limit aufgehoben",
    message: "Danke! Füge so viele Personen hinzu, wie du triffst.",
    continue: "Weiter",
  },
  status: {
    free: "{{usedCount}} von {{limit}} Plätzen",
    overLimit: "Über dem Gratis-Limit von {{limit}} Personen",
    payOnce: "Ein Kauf, kein Limit",
    pending: "Kauf wartet auf Freigabe",
    unlock: "Upgrade",
    unlimited: "Beliebig viele Personen",
    thanks: "Gekauft. Danke!",
  },
}

export const lock = {
  title: "Namepeg ist gesperrt",
  hidden: "Deine Personen sind verborgen",
  message: "Entsperre die App mit Gesicht, Fingerabdruck oder Gerätecode.",
  failed: "Dein Gerät hat dich nicht erkannt. Versuch es noch einmal.",
  setting: "App-Sperre",
  paused: "Pausiert, bis das Gerät einen Code hat",
  notChanged: "Dein Gerät hat dich nicht erkannt. Es wurde nichts geändert.",
  passcodeRemoved: "Dieses Gerät hat keinen Code, daher pausiert die App-Sperre.",
  passcodeRequired: {
    title: "Leg zuerst einen Code fest",
    message:
      "Die App-Sperre nutzt die Bildschirmsperre dieses Geräts. Leg in den Geräteeinstellungen einen Code fest und versuch es noch einmal.",
  },
  prompts: {
    unlock: "Namepeg entsperren",
    turnOn: "App-Sperre einschalten",
    turnOff: "App-Sperre ausschalten",
  },
}

export const settings = {
  sections: {
    privacy: "Datenschutz",
    remembering: "Namen merken",
    data: "Deine Daten",
    appearance: "Darstellung",
    about: "Info",
  },
  hideDetails: "Keine Details in Mitteilungen",
  watchList: "Personen auf der Uhr zeigen",
  watchListDescription: "Die App-Sperre gilt nicht für die Uhr",
  aiHooks: "KI-Eselsbrücken",
  theme: "Design",
  language: "Sprache",
  system: "System",
  light: "Hell",
  dark: "Dunkel",
  version: "Version",
  deleteAll: {
    label: "Alle Daten löschen",
    title: "Alle Daten löschen?",
    message:
      "Alle Personen, Bilder, Ordner, Erinnerungen und Follow-ups werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.\n\nDein Kauf, deine Einstellungen und gespeicherte Backups bleiben erhalten.",
    confirm: "Alles löschen",
    deleting: "Löschen…",
    done: "Alle Daten gelöscht",
    failed: "Es wurde nicht alles gelöscht. Versuch es noch einmal.",
  },
}

export const privacy = {
  title: "Deine Privatsphäre",
  summaryTitle: "Kein Konto, keine Werbung, kein Tracking",
  summary:
    "Namepeg hat keinen Server. Wir sehen nie, wen du triffst, wo du warst oder wie du die App nutzt.",
  local: "Was auf diesem Gerät bleibt",
  outgoing: "Was das Gerät verlässt",
  controls: "Was du bestimmst",
  topics: {
    notebook: {
      title: "Dein Notizbuch",
      text: "Namen, Notizen, Bilder, Orte und Quiz-Ergebnisse liegen auf diesem Gerät. Fotos werden ohne Standortdaten gespeichert.",
    },
    voice: {
      title: "Stimme und KI-Eselsbrücken",
      text: "Sprache wird auf diesem Gerät in Text umgewandelt, die Aufnahme danach gelöscht. Auch KI-Eselsbrücken entstehen hier.",
    },
    cloudBackup: {
      title: "Keine Kopie in der Cloud",
      text: "Namepeg ist von iCloud- und Android-Cloud-Backups ausgenommen. Verlierst du dieses Gerät, bringt nur ein von dir gespeichertes Backup deine Einträge zurück.",
    },
    geocoder: {
      title: "Ortsnamen",
      text: "Um den Treffpunkt zu benennen, gehen seine Koordinaten an den Adressdienst deines Geräts, meist von Apple oder Google. Namen und Notizen werden nie gesendet.",
    },
    maps: {
      title: "Karten",
      text: "Die Karten kommen von Google. Ist eine zu sehen, erhält Google den Ausschnitt und deine IP-Adresse. Die Kartensoftware sendet außerdem Geräteangaben, eine Kennung sowie Absturz- und Nutzungsdaten. Die Namen auf den Pins erhält Google nie.",
    },
    purchase: {
      title: "Dein Kauf",
      text: "Du zahlst über den App Store oder Google Play, und Namepeg fragt dort nach, ob du bezahlt hast. Deine Zahlungsdaten sehen wir nie.",
    },
    watch: {
      title: "Deine Uhr",
      text: "Namen, Eselsbrücken und Orte gehen direkt an deine gekoppelte Uhr. Ist die App-Sperre an, geschieht das nur mit deiner Erlaubnis. Zum Diktieren nutzt die Uhr ihren eigenen Sprachdienst, der online arbeiten kann.",
    },
    exports: {
      title: "Was du teilst",
      text: "Backups und PDFs gehen nur dorthin, wohin du sie schickst. Sie sind nicht verschlüsselt, bewahre sie also sicher auf. Wen du als Kontakt speicherst, wird wie deine anderen Kontakte synchronisiert.",
    },
    permissions: {
      title: "Berechtigungen",
      text: "Namepeg fragt erst nach Standort, Kamera, Mikrofon, Kontakten und Mitteilungen, wenn eine Funktion sie braucht, und kommt auch ganz ohne aus. Dein Standort wird nie im Hintergrund genutzt.",
    },
    lock: {
      title: "App-Sperre",
      text: "Ist sie an, sperrt sich Namepeg beim Start und nach einer Minute im Hintergrund und verbirgt seinen Inhalt in der App-Übersicht. Gesicht oder Fingerabdruck prüft dein Gerät. Namepeg sieht sie nie.",
    },
    deletion: {
      title: "Löschen",
      text: "„Alle Daten löschen“ in den Einstellungen entfernt alle Personen und Bilder von diesem Gerät.",
    },
  },
}
