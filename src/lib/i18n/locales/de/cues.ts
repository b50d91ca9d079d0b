export const dictation = {
  start: "Namen sagen",
  stop: "Aufnahme beenden",
  listening: "Sprich jetzt…",
  transcribing: "Einen Moment…",
  heard: "Verstanden: {{name}}",
  problems: {
    unavailable:
      "Dieses Gerät kann Sprache nicht offline in Text umwandeln, daher wurde nichts aufgenommen. Tippe den Namen ein.",
    denied: "Erlaube Namepeg den Zugriff aufs Mikrofon, um Namen zu diktieren.",
    noSpeech: "Kein Name erkannt.",
    failed: "Das Diktieren hat nicht geklappt.",
  },
}

export const pictures = {
  photoUri: {
    label: "Foto",
    add: "Foto hinzufügen",
    change: "Foto ändern",
    view: "Foto ansehen",
    description: "Foto von {{name}}",
    remove: "Foto entfernen",
    removeTitle: "Dieses Foto entfernen?",
    missing: "Kein Foto vorhanden",
  },
  sketchUri: {
    label: "Skizze",
    add: "Skizze hinzufügen",
    change: "Skizze ändern",
    view: "Skizze ansehen",
    description: "Skizze von {{name}}",
    remove: "Skizze entfernen",
    removeTitle: "Diese Skizze entfernen?",
    missing: "Keine Skizze vorhanden",
  },
  addPortrait: "Foto von {{name}} hinzufügen",
  missingMessage: "Ein neues Bild hilft dir, Name und Gesicht zu verbinden.",
  takePhoto: "Foto aufnehmen",
  choosePhoto: "Foto auswählen",
  drawSketch: "Neue Skizze zeichnen",
  replace: "Ersetzen",
  removeMessage: "Das lässt sich nicht rückgängig machen.",
  photoFailed:
    "Das Foto ließ sich nicht hinzufügen. Nimm ein anderes oder prüfe den freien Speicher.",
}

export const camera = {
  title: "Foto",
  useFront: "Zur Frontkamera wechseln",
  useBack: "Zur Rückkamera wechseln",
  newPhoto: "Neues Foto",
  retake: "Nochmal",
  use: "Verwenden",
  captureFailed:
    "Die Aufnahme hat nicht geklappt. Prüfe den freien Speicher und versuch es noch einmal.",
  denied: {
    title: "Namepeg darf die Kamera nicht nutzen",
    message: "Erlaube es in den Einstellungen oder wähle ein vorhandenes Foto.",
  },
  failed: {
    title: "Die Kamera startet nicht",
    message:
      "Vielleicht nutzt sie gerade eine andere App. Versuch es noch einmal oder wähle ein vorhandenes Foto.",
  },
}

export const photoRound = {
  title: "Fotos",
  progress: "Fortschritt",
  position: "{{position}} von {{total}}",
  skip: "Auslassen",
  added_one: "{{count}} Foto hinzugefügt",
  added_other: "{{count}} Fotos hinzugefügt",
  noneAdded: "Keine Fotos hinzugefügt",
  finishedMessage: "Fotos kannst du jederzeit auf der Seite der Person hinzufügen oder ändern.",
}

export const sketch = {
  title: "Skizze",
  canvas: "Zeichenfläche",
  hint: "Zeichne, was auffällt:\nBrille, Frisur, Hut",
  clear: "Leeren",
  ink: "Farbe",
  inks: { black: "Schwarz", blue: "Blau", red: "Rot", green: "Grün", purple: "Lila" },
  saveFailed:
    "Die Skizze wurde nicht gespeichert. Prüfe den freien Speicher und versuch es noch einmal.",
}

export const memoryHooks = {
  edit: "Eselsbrücke ändern: {{hook}}",
  add: "Eselsbrücke hinzufügen: Was hilft dir beim Merken?",
  suggest: "KI-Eselsbrücke testen",
  thinking: "Gleich kommt eine Idee…",
  origins: {
    model: "Vom KI-Modell dieses Geräts",
    template: "Aus der Wortliste von Namepeg",
  },
  replaces: "Ersetzt „{{hook}}“",
  editTitle: "Vorschlag anpassen",
  accept: "Übernehmen",
  retry: "Nochmal",
  dismiss: "Vorschlag verwerfen",
  saved: "Eselsbrücke gespeichert",
}

export const contacts = {
  tile: "Als Kontakt",
  savedTile: "In Kontakten",
  save: "Als Kontakt speichern",
  saveAgain: "In Kontakten. Erneut speichern",
  saved: "{{name}} in deinen Kontakten gespeichert",
  failed: "Der Kontakt wurde nicht gespeichert. Versuch es noch einmal.",
  duplicate: {
    title: "{{name}} erneut speichern?",
    message: "Diese Person ist schon in deinen Kontakten. Sie steht dann doppelt darin.",
    confirm: "Erneut speichern",
  },
  denied: {
    title: "Zugriff auf Kontakte erlauben",
    message:
      "Namepeg braucht ihn, um {{name}} hinzuzufügen, und liest deine Kontakte nie. Du kannst ihn in den Einstellungen erlauben.",
  },
}
