export const backup = {
  title: "Sauvegarder",
  never: "Jamais",
  daysAgo_one: "Il y a {{count}} jour",
  daysAgo_many: "Il y a {{count}} de jours",
  daysAgo_other: "Il y a {{count}} jours",
  contents: {
    people: "Personnes",
    pictures: "Photos et croquis",
    lastBackup: "Dernière sauvegarde",
  },
  intro: {
    title: "Gardez une copie de tout",
    message:
      "Votre carnet n’existe que sur cet appareil. Une sauvegarde est un fichier qui permet de tout retrouver.",
  },
  empty: {
    title: "Rien à sauvegarder pour l’instant",
    message: "Ajoutez d’abord quelqu’un ou restaurez une sauvegarde existante.",
  },
  notEncrypted:
    "Le fichier n’est pas chiffré. Quiconque le détient peut le lire : gardez-le en lieu sûr.",
  start: "Sauvegarder",
  startAgain: "Sauvegarder de nouveau",
  progress: "Sauvegarde en cours…",
  shared: {
    title: "Le fichier est-il en lieu sûr ?",
    message:
      "Il ne vous protège que si vous l’avez enregistré ou envoyé. Si vous avez fermé le menu de partage, sauvegardez de nouveau.",
  },
  missingPictures_one: "{{count}} image manquait sur cet appareil et n’est pas dans le fichier.",
  missingPictures_many:
    "{{count}} d’images manquaient sur cet appareil et ne sont pas dans le fichier.",
  missingPictures_other:
    "{{count}} images manquaient sur cet appareil et ne sont pas dans le fichier.",
  failure: {
    title: "Échec de la sauvegarde",
    message: "Votre carnet est intact. Vérifiez l’espace disponible et réessayez.",
  },
  suggestion: {
    newPeople_one: "{{count}} nouvelle fiche n’est pas sauvegardée.",
    newPeople_many: "{{count}} de nouvelles fiches ne sont pas sauvegardées.",
    newPeople_other: "{{count}} nouvelles fiches ne sont pas sauvegardées.",
    oldChanges: "Vos modifications n’ont pas été sauvegardées depuis un mois.",
    dismiss: "Masquer la suggestion de sauvegarde",
  },
}

export const restore = {
  title: "Restaurer",
  intro: {
    title: "Retrouvez votre carnet",
    message: "Choisissez une sauvegarde Namepeg. Vous verrez son contenu avant toute modification.",
  },
  chooseFile: "Choisir un fichier",
  reading: "Vérification de la sauvegarde…",
  applying: "Restauration…",
  backupDate: "Sauvegarde du {{date}} à {{time}}",
  modeLabel: "Mode de restauration",
  modes: { merge: "Fusionner", replace: "Remplacer" },
  explanations: {
    merge:
      "La sauvegarde s’ajoute à votre carnet. Si une personne figure dans les deux, la version la plus récente est gardée. Vos réglages ne changent pas.",
    replace:
      "Tout le contenu de votre carnet est supprimé, puis la sauvegarde et ses réglages sont restaurés. Le verrouillage de l’app, la confidentialité des notifications et votre achat ne changent pas.",
  },
  changes: {
    added_one: "{{count}} fiche sera ajoutée",
    added_many: "{{count}} de fiches seront ajoutées",
    added_other: "{{count}} fiches seront ajoutées",
    updated_one: "{{count}} fiche prendra la version de la sauvegarde",
    updated_many: "{{count}} de fiches prendront la version de la sauvegarde",
    updated_other: "{{count}} fiches prendront la version de la sauvegarde",
    unchanged_one: "{{count}} fiche ne change pas",
    unchanged_many: "{{count}} de fiches ne changent pas",
    unchanged_other: "{{count}} fiches ne changent pas",
    removed_one: "{{count}} fiche sera supprimée",
    removed_many: "{{count}} de fiches seront supprimées",
    removed_other: "{{count}} fiches seront supprimées",
  },
  confirmReplace: {
    title: "Remplacer tout votre carnet ?",
    foldersOnly:
      "Vos dossiers seront supprimés. Seul le contenu de la sauvegarde sera rétabli. Cette action est définitive.",
    message_one:
      "{{count}} fiche sera supprimée, avec ses images, rappels et suivis, ainsi que vos dossiers. Seul le contenu de la sauvegarde sera rétabli. Cette action est définitive.",
    message_many:
      "Vos {{count}} de fiches seront supprimées, avec leurs images, rappels et suivis, ainsi que vos dossiers. Seul le contenu de la sauvegarde sera rétabli. Cette action est définitive.",
    message_other:
      "Vos {{count}} fiches seront supprimées, avec leurs images, rappels et suivis, ainsi que vos dossiers. Seul le contenu de la sauvegarde sera rétabli. Cette action est définitive.",
  },
  done: {
    title: "Sauvegarde restaurée",
    message_one: "Votre carnet compte maintenant {{count}} personne.",
    message_many: "Votre carnet compte maintenant {{count}} de personnes.",
    message_other: "Votre carnet compte maintenant {{count}} personnes.",
    showPeople: "Voir les personnes",
  },
  defaultFollowUpLabel: "Reprendre contact",
  nothingChanged: "Rien n’a changé dans votre carnet.",
  unreadable: "Cette sauvegarde est illisible",
  newerVersion: {
    title: "Une mise à jour est nécessaire",
    message:
      "Cette sauvegarde vient d’une version plus récente de Namepeg. Mettez l’app à jour, puis réessayez.",
  },
  failure: {
    title: "Échec de la restauration",
    message: "Vérifiez l’espace disponible et réessayez.",
  },
  faults: {
    empty: "Le fichier est vide.",
    truncated: "Le fichier est incomplet. Sa copie ou son téléchargement n’a peut-être pas abouti.",
    syntax: "Le fichier est endommagé ou n’est pas du texte JSON en UTF-8.",
    notBackup: "Le fichier n’est pas une sauvegarde Namepeg.",
    missingValue: "Il manque {{path}}.",
    invalidValue: "{{path}} contient une valeur non autorisée.",
    invalidTime: "{{path}} n’est pas une date du type 2027-01-13T10:00:00Z.",
    invalidImage: "L’image {{path}} est endommagée.",
    tooLong: "{{path}} dépasse {{limit, number}} caractères.",
    duplicate: "{{path}} répète une entrée précédente.",
    brokenReference: "{{path}} renvoie à un élément absent du fichier.",
    tooManyEntries: "{{path}} dépasse la limite de {{limit, number}} entrées.",
    imageTooLarge: "Une image dépasse la limite de {{limit}} Mo.",
    entryTooLarge: "Une entrée dépasse la limite de {{limit}} Mo.",
    textTooLarge: "Le texte du fichier dépasse la limite de {{limit}} Mo.",
    tooDeep: "Le fichier dépasse la limite de {{limit}} niveaux d’imbrication.",
  },
}

export const pdf = {
  export: "Exporter en PDF",
  noPeople: "Ajoutez d’abord quelqu’un. Le PDF liste toutes vos rencontres.",
  emptyFolder: "Ajoutez d’abord quelqu’un à ce dossier.",
  layouts: {
    grid: { label: "Trombinoscope", description: "Visages et noms, pour une classe ou une équipe" },
    list: { label: "Liste", description: "Avec aide-mémoire, lieux, dates et notes" },
  },
  progress: "Création du PDF…",
  failure: {
    title: "Impossible de créer le PDF",
    message:
      "Vérifiez l’espace disponible. Si votre carnet est bien rempli, exportez un dossier à la fois.",
  },
  title: "Mes rencontres",
  subtitle_one: "{{count}} personne · {{date}}",
  subtitle_many: "{{count}} de personnes · {{date}}",
  subtitle_other: "{{count}} personnes · {{date}}",
  pageLabel: "Page {{page}} sur {{pageCount}}",
  columns: { name: "Nom", hook: "Aide-mémoire", place: "Lieu", date: "Date", note: "Note" },
}
