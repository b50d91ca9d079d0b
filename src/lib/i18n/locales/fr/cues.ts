export const dictation = {
  start: "Dire le nom",
  stop: "Arrêter l’écoute",
  listening: "À l’écoute…",
  transcribing: "Un instant…",
  heard: "Nom entendu : {{name}}",
  problems: {
    unavailable:
      "Cet appareil ne transcrit pas la voix hors ligne, donc rien n’a été enregistré. Saisissez le nom.",
    denied: "Pour dire un nom, autorisez Namepeg à utiliser le micro.",
    noSpeech: "Aucun nom reconnu.",
    failed: "La dictée n’a pas fonctionné.",
  },
}

export const pictures = {
  photoUri: {
    label: "Photo",
    add: "Ajouter une photo",
    change: "Changer la photo",
    view: "Voir la photo",
    description: "Photo : {{name}}",
    remove: "Retirer la photo",
    removeTitle: "Retirer cette photo ?",
    missing: "Aucune photo à afficher",
  },
  sketchUri: {
    label: "Croquis",
    add: "Ajouter un croquis",
    change: "Changer le croquis",
    view: "Voir le croquis",
    description: "Croquis : {{name}}",
    remove: "Retirer le croquis",
    removeTitle: "Retirer ce croquis ?",
    missing: "Aucun croquis à afficher",
  },
  addPortrait: "Ajouter une photo pour {{name}}",
  missingMessage: "Ajoutez une image pour mettre un visage sur ce nom.",
  takePhoto: "Prendre une photo",
  choosePhoto: "Choisir une photo",
  drawSketch: "Faire un nouveau croquis",
  replace: "Remplacer",
  removeMessage: "Cette action est définitive.",
  photoFailed:
    "Impossible d’ajouter cette photo. Essayez-en une autre ou vérifiez l’espace disponible.",
}

export const camera = {
  title: "Photo",
  useFront: "Passer à la caméra avant",
  useBack: "Passer à la caméra arrière",
  newPhoto: "Nouvelle photo",
  retake: "Reprendre",
  use: "Utiliser",
  captureFailed: "Impossible de prendre la photo. Vérifiez l’espace disponible et réessayez.",
  denied: {
    title: "Namepeg n’a pas accès à l’appareil photo",
    message: "Autorisez l’accès dans Réglages ou choisissez une photo existante.",
  },
  failed: {
    title: "L’appareil photo n’a pas démarré",
    message: "Une autre app l’utilise peut-être. Réessayez ou choisissez une photo existante.",
  },
}

export const photoRound = {
  title: "Photos",
  progress: "Progression",
  position: "{{position}} sur {{total}}",
  skip: "Passer",
  added_one: "{{count}} photo ajoutée",
  added_many: "{{count}} de photos ajoutées",
  added_other: "{{count}} photos ajoutées",
  noneAdded: "Aucune photo ajoutée",
  finishedMessage: "Vous pouvez ajouter ou changer une photo à tout moment sur chaque fiche.",
}

export const sketch = {
  title: "Croquis",
  canvas: "Zone de dessin",
  hint: "Dessinez ce qui frappe :\nlunettes, coiffure, chapeau",
  clear: "Effacer",
  ink: "Couleur",
  inks: { black: "Noir", blue: "Bleu", red: "Rouge", green: "Vert", purple: "Violet" },
  saveFailed: "Impossible d’enregistrer le croquis. Vérifiez l’espace disponible et réessayez.",
}

export const memoryHooks = {
  edit: "Modifier l’aide-mémoire : {{hook}}",
  add: "Ajouter un aide-mémoire : Un détail pour s’en souvenir ?",
  suggest: "Aide-mémoire par IA",
  thinking: "Une idée arrive…",
  origins: {
    model: "Écrit par l’IA de cet appareil",
    template: "Tiré du lexique de Namepeg",
  },
  replaces: "Remplace « {{hook}} »",
  editTitle: "À votre façon",
  accept: "Garder",
  retry: "Réessayer",
  dismiss: "Ignorer la suggestion",
  saved: "Aide-mémoire enregistré",
}

export const contacts = {
  tile: "Créer un contact",
  savedTile: "Contact créé",
  save: "Créer un contact",
  saveAgain: "Contact créé. Ajouter de nouveau",
  saved: "{{name}} est dans vos contacts",
  failed: "Impossible d’enregistrer le contact. Réessayez.",
  duplicate: {
    title: "Ajouter {{name}} de nouveau ?",
    message: "Cette personne est déjà dans vos contacts. Cela créera un doublon.",
    confirm: "Ajouter de nouveau",
  },
  denied: {
    title: "Autorisez l’accès aux contacts",
    message:
      "Namepeg en a besoin pour ajouter {{name}} et ne lit jamais vos contacts. Vous pouvez l’autoriser dans Réglages.",
  },
}
