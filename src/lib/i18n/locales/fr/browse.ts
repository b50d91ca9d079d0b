export const browse = {
  viewSwitch: "Affichage",
  views: { all: "Tout", folders: "Dossiers", places: "Lieux", map: "Carte" },
  menu: "Autres actions",
  quiz: "Quiz",
  knownSummary_one: "{{count}} personne · {{knownCount}} acquis",
  knownSummary_many: "{{count}} de personnes · {{knownCount}} acquis",
  knownSummary_other: "{{count}} personnes · {{knownCount}} acquis",
  knownProgress: "Noms acquis",
  matchCount_one: "{{count}} résultat",
  matchCount_many: "{{count}} de résultats",
  matchCount_other: "{{count}} résultats",
}

export const selection = {
  start: "Sélectionner",
  cancel: "Quitter la sélection",
  count_one: "{{count}} personne",
  count_many: "{{count}} de personnes",
  count_other: "{{count}} personnes",
  delete: "Supprimer les personnes sélectionnées",
  selectAll: "Toutes",
  selectNone: "Aucune",
}

export const folders = {
  title: "Dossiers",
  chip: "Dossier",
  count_one: "{{count}} dossier",
  count_many: "{{count}} de dossiers",
  count_other: "{{count}} dossiers",
  change: "Changer de dossiers : {{names}}",
  addTo: "Classer",
  addToNamed: "Ajouter à « {{name}} »",
  addExisting: "Ajouter depuis le carnet",
  added_one: "{{count}} personne ajoutée à « {{name}} »",
  added_many: "{{count}} de personnes ajoutées à « {{name}} »",
  added_other: "{{count}} personnes ajoutées à « {{name}} »",
  removeFrom: "Retirer du dossier",
  removed_one: "{{count}} personne retirée de « {{name}} »",
  removed_many: "{{count}} de personnes retirées de « {{name}} »",
  removed_other: "{{count}} personnes retirées de « {{name}} »",
  manage: "Gérer les dossiers",
  new: "Nouveau dossier",
  create: "Créer",
  rename: "Renommer le dossier",
  renameNamed: "Renommer {{name}}",
  name: "Nom du dossier",
  namePlaceholder: "Un voyage, une classe, votre rue",
  nameTaken: "Un dossier porte déjà ce nom",
  actions: "Autres actions pour {{name}}",
  managerFooter: "Supprimer un dossier ne supprime pas les personnes.",
  noMatches: "Aucun résultat dans les dossiers",
  showMatches_one: "Voir {{count}} résultat dans Tout",
  showMatches_many: "Voir {{count}} de résultats dans Tout",
  showMatches_other: "Voir {{count}} résultats dans Tout",
  missing: "Ce dossier n’existe plus",
  delete: {
    label: "Supprimer le dossier",
    labelNamed: "Supprimer {{name}}",
    title: "Supprimer le dossier « {{name}} » ?",
    message: "Les personnes qu’il contient restent dans votre carnet.",
    done: "Dossier « {{name}} » supprimé",
  },
  none: {
    title: "Regroupez vos rencontres",
    message:
      "Créez un dossier pour un voyage, une classe ou votre rue, et apprenez tous ses noms d’un coup.",
  },
  empty: {
    title: "Personne ici pour l’instant",
    message: "Ajoutez quelqu’un ci-dessous ou collez toute une liste de noms.",
  },
}

export const places = {
  unlabelled: "Lieux sans nom",
  missing: "Plus personne n’est associé à ce lieu",
  editNamed: "Modifier le lieu : {{label}}",
  edit: {
    title: "Lieu",
    hint: "Le lieu ne change que pour {{name}}.",
    moveHint: "Déplacez la carte pour placer le repère",
    choose: "Choisir sur la carte",
    removePin: "Retirer le repère",
    noPin: "Aucun repère",
    noPinMessage: "Avec un repère, {{name}} apparaît sur la carte et quand vous êtes à proximité.",
    useMyLocation: "Utiliser ma position",
  },
}

export const map = {
  fitAll: "Voir tout le monde",
  myLocation: "Ma position",
  youAreHere: "Vous êtes ici",
  backToMap: "Revenir à la carte",
  noMatches: "Aucun résultat sur la carte.",
  cluster_one: "{{name}} et {{count}} autre",
  cluster_many: "{{name}} et {{count}} d’autres",
  cluster_other: "{{name}} et {{count}} autres",
  unavailable: "La carte est indisponible. Voici vos lieux.",
  offline: "Vous êtes hors ligne. La carte peut être incomplète.",
  showPlaces: "Voir les lieux",
  empty: {
    title: "Pas encore de repère",
    message:
      "Les personnes ajoutées avec la localisation apparaissent ici. Vous pouvez aussi placer un repère depuis leur fiche.",
  },
  locationDenied: {
    title: "Namepeg n’a pas accès à la localisation",
    message: "Autorisez l’accès dans Réglages pour utiliser votre position actuelle.",
  },
  locationFailed: "Position introuvable. Vérifiez que la localisation est activée.",
}

export const nearYou = {
  title: "À proximité",
  titleAt: "À proximité · {{label}}",
  distance: "À {{distanceM}} m",
  here: "Ici même",
  empty: {
    title: "Personne à proximité",
    message: "Quand vous revenez là où vous avez rencontré quelqu’un, son nom apparaît ici.",
    action: "Voir tout le monde",
  },
}
