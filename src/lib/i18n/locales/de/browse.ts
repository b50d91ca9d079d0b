export const browse = {
  viewSwitch: "Ansicht",
  views: { all: "Alle", folders: "Ordner", places: "Orte", map: "Karte" },
  menu: "Weitere Aktionen",
  quiz: "Quiz",
  knownSummary_one: "{{count}} Person · {{knownCount}} gelernt",
  knownSummary_other: "{{count}} Personen · {{knownCount}} gelernt",
  knownProgress: "Gelernte Namen",
  matchCount_one: "{{count}} Treffer",
  matchCount_other: "{{count}} Treffer",
}

export const selection = {
  start: "Personen auswählen",
  cancel: "Auswahl beenden",
  count_one: "{{count}} gewählt",
  count_other: "{{count}} gewählt",
  delete: "Ausgewählte Personen löschen",
  selectAll: "Alle",
  selectNone: "Keine",
}

export const folders = {
  title: "Ordner",
  chip: "Ordner",
  count_one: "{{count}} Ordner",
  count_other: "{{count}} Ordner",
  change: "Ordner ändern: {{names}}",
  addTo: "Ordner wählen",
  addToNamed: "Zu „{{name}}“ hinzufügen",
  addExisting: "Aus dem Notizbuch wählen",
  added_one: "{{count}} Person zu „{{name}}“ hinzugefügt",
  added_other: "{{count}} Personen zu „{{name}}“ hinzugefügt",
  removeFrom: "Aus Ordner entfernen",
  removed_one: "{{count}} Person aus „{{name}}“ entfernt",
  removed_other: "{{count}} Personen aus „{{name}}“ entfernt",
  manage: "Ordner verwalten",
  new: "Neuer Ordner",
  create: "Erstellen",
  rename: "Ordner umbenennen",
  renameNamed: "{{name}} umbenennen",
  name: "Ordnername",
  namePlaceholder: "Reise, Klasse, Nachbarschaft",
  nameTaken: "Du hast schon einen Ordner mit diesem Namen",
  actions: "Weitere Aktionen für {{name}}",
  managerFooter: "Löschst du einen Ordner, bleiben die Personen erhalten.",
  noMatches: "Kein Treffer in Ordnern",
  showMatches_one: "{{count}} Treffer unter „Alle“ zeigen",
  showMatches_other: "{{count}} Treffer unter „Alle“ zeigen",
  missing: "Diesen Ordner gibt es nicht mehr",
  delete: {
    label: "Ordner löschen",
    labelNamed: "{{name}} löschen",
    title: "Ordner „{{name}}“ löschen?",
    message: "Alle Personen darin bleiben in deinem Notizbuch.",
    done: "Ordner „{{name}}“ gelöscht",
  },
  none: {
    title: "Wer gehört zusammen?",
    message:
      "Leg einen Ordner für eine Reise, eine Klasse oder deine Straße an und lerne die Namen in einem Rutsch.",
  },
  empty: {
    title: "Noch niemand hier",
    message: "Füge unten eine Person oder gleich eine ganze Namensliste hinzu.",
  },
}

export const places = {
  unlabelled: "Orte ohne Namen",
  missing: "An diesem Ort ist niemand mehr gespeichert",
  editNamed: "Ort ändern: {{label}}",
  edit: {
    title: "Ort ändern",
    hint: "Das ändert den Ort nur für {{name}}.",
    moveHint: "Verschiebe die Karte, um den Pin zu setzen",
    choose: "Auf der Karte wählen",
    removePin: "Pin entfernen",
    noPin: "Kein Pin",
    noPinMessage: "Mit Pin erscheint {{name}} auf der Karte und wenn du in der Nähe bist.",
    useMyLocation: "Meinen Standort nutzen",
  },
}

export const map = {
  fitAll: "Alle zeigen",
  myLocation: "Mein Standort",
  youAreHere: "Du bist hier",
  backToMap: "Zurück zur Karte",
  noMatches: "Kein Treffer auf der Karte.",
  cluster_one: "{{name}} und {{count}} weitere Person",
  cluster_other: "{{name}} und {{count}} weitere",
  unavailable: "Die Karte ist nicht verfügbar. Hier sind deine Orte.",
  offline: "Du bist offline. Teile der Karte können fehlen.",
  showPlaces: "Orte zeigen",
  empty: {
    title: "Noch keine Pins",
    message:
      "Hier erscheint, wen du mit Standort hinzufügst. Einen Pin kannst du auch auf der Seite der Person setzen.",
  },
  locationDenied: {
    title: "Namepeg darf den Standort nicht nutzen",
    message: "Erlaube den Zugriff in den Einstellungen, um deinen Standort zu verwenden.",
  },
  locationFailed: "Dein Standort wurde nicht gefunden. Prüfe, ob die Ortungsdienste an sind.",
}

export const nearYou = {
  title: "In der Nähe",
  titleAt: "In der Nähe · {{label}}",
  distance: "{{distanceM}} m entfernt",
  here: "Genau hier",
  empty: {
    title: "Niemand in der Nähe",
    message: "Bist du wieder dort, wo du jemanden getroffen hast, erscheint hier der Name.",
    action: "Alle ansehen",
  },
}
