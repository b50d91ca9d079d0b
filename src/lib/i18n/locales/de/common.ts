export const common = {
  add: "Hinzufügen",
  back: "Zurück",
  cancel: "Abbrechen",
  clearSearch: "Suche löschen",
  close: "Schließen",
  delete: "Löschen",
  discard: "Verwerfen",
  discardTitle: "Eingaben verwerfen?",
  dismiss: "Ausblenden",
  done: "Fertig",
  edit: "Ändern",
  keepEditing: "Weiter bearbeiten",
  loading: "Wird geladen",
  notNow: "Später",
  ok: "OK",
  openSettings: "Einstellungen",
  remove: "Entfernen",
  retry: "Erneut versuchen",
  save: "Speichern",
  saveFailed: "Speichern fehlgeschlagen. Prüfe den freien Speicher und versuch es noch einmal.",
  search: "Suchen",
  undo: "Rückgängig",
  noLocation: "Kein Ort",
  pinnedLocation: "Markierter Ort",
  personCount_one: "{{count}} Person",
  personCount_other: "{{count}} Personen",
  namesAndOthers_one: "{{names}} und {{count}} weitere Person",
  namesAndOthers_other: "{{names}} und {{count}} weitere",
  badgeGreeting: "HALLO",
  badgeIntroduction: "mein Name ist",
}

export const tabs = {
  People: "Personen",
  Quiz: "Quiz",
  FollowUps: "Follow-ups",
  Settings: "Einstellungen",
  due_one: "{{count}} fällig",
  due_other: "{{count}} fällig",
  overdue_one: "{{count}} überfällig",
  overdue_other: "{{count}} überfällig",
}

export const dates = {
  today: "Heute",
  yesterday: "Gestern",
  tomorrow: "Morgen",
  thisWeek: "Diese Woche",
  midSentence: { today: "heute", yesterday: "gestern", tomorrow: "morgen" },
  patterns: {
    dayMonth: "D. MMM",
    dayMonthYear: "D. MMM YYYY",
    monthYear: "MMMM YYYY",
    birthday: "D. MMMM",
  },
}

export const failures = {
  crash: {
    title: "Etwas ist schiefgelaufen",
    message: "Deine Einträge sind sicher. Versuch es noch einmal.",
  },
  database: {
    title: "Dein Notizbuch lässt sich nicht öffnen",
    message: "Es wurde nichts gelöscht. Prüfe den freien Speicher und versuch es noch einmal.",
  },
  newerDatabase: {
    title: "Bitte aktualisiere Namepeg",
    message:
      "Dein Notizbuch stammt aus einer neueren Version. Es wurde nichts geändert oder gelöscht.",
  },
}
