export const people = {
  searchPlaceholder: "Name, Ort oder Stichwort",
  similarNames: "Ähnliche Namen",
  moreBySearch: "{{hiddenCount}} mehr über die Suche",
  empty: {
    title: "Jemanden kennengelernt?\nTippe zum Hinzufügen.",
    message: "Der Name genügt. Du brauchst kein Konto, und deine Notizen bleiben auf diesem Gerät.",
    restore: "Backup wiederherstellen",
  },
  noResults: {
    title: "Niemand gefunden",
    message: "Versuch es mit einem Ort, einem Beruf oder einem Wort aus deiner Eselsbrücke.",
    add: "„{{name}}“ hinzufügen",
  },
  delete: {
    title_one: "{{name}} löschen?",
    title_other: "{{count}} Personen löschen?",
    message: "Notizen, Bilder, Erinnerungen und Follow-ups dazu werden auch gelöscht.",
    done_one: "{{name}} gelöscht",
    done_other: "{{count}} Personen gelöscht",
  },
}

export const person = {
  actions: "Weitere Aktionen für {{name}}",
  added: "Angelegt: {{date}}",
  changed: "Geändert: {{date}}",
  quizMe: "Abfragen",
  addNote: "Notiz hinzufügen",
  missing: "Diese Person steht nicht mehr in deinem Notizbuch",
}

export const fields = {
  name: "Name",
  hook: "Eselsbrücke",
  hookPlaceholder: "Was hilft dir beim Merken?",
  place: "Ort",
  placePlaceholder: "Wo war das Treffen?",
  note: "Notiz",
  notePlaceholder: "Worüber ihr gesprochen habt",
  pronunciation: "Aussprache",
  pronunciationPlaceholder: "Wie es klingt, z. B. schi-WAHN",
  company: "Firma",
  companyPlaceholder: "Wo die Person arbeitet",
  role: "Position",
  rolePlaceholder: "Was die Person macht",
  meetingContext: "Anlass des Treffens",
  meetingContextPlaceholder: "Über wen oder wobei",
  birthday: "Geburtstag",
  birthdayDay: "Tag des Geburtstags",
  birthdayMonth: "Geburtsmonat",
  noBirthday: "Keine Angabe",
  day: "Tag",
  month: "Monat",
  metDate: "Getroffen am",
  metTime: "Getroffen um",
}

export const capture = {
  title: "Person hinzufügen",
  addByVoice: "Per Sprache hinzufügen",
  locating: "Suche Ort…",
  more: "Mehr",
  less: "Weniger",
  saveAndAddNext: "Speichern & weiter",
  saved: "{{name}} gespeichert",
  draft: {
    named: "Noch nicht gespeichert: {{name}}",
    unnamed: "Du hast noch einen Entwurf",
    resume: "Fortsetzen",
    discard: "Entwurf verwerfen",
  },
  namesakes: {
    title_one: "Du kennst schon {{count}} Person namens {{name}}. Trotzdem speichern?",
    title_other: "Du kennst schon {{count}} Personen namens {{name}}. Trotzdem speichern?",
    save: "Trotzdem speichern",
    view: "Ansehen",
  },
}
