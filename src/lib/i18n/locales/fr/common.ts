export const common = {
  add: "Ajouter",
  back: "Retour",
  cancel: "Annuler",
  clearSearch: "Effacer la recherche",
  close: "Fermer",
  delete: "Supprimer",
  discard: "Abandonner",
  discardTitle: "Abandonner votre saisie ?",
  dismiss: "Masquer",
  done: "Terminé",
  edit: "Modifier",
  keepEditing: "Continuer",
  loading: "Chargement",
  notNow: "Plus tard",
  ok: "OK",
  openSettings: "Ouvrir Réglages",
  remove: "Retirer",
  retry: "Réessayer",
  save: "Enregistrer",
  saveFailed: "Échec de l’enregistrement. Vérifiez l’espace disponible et réessayez.",
  search: "Rechercher",
  undo: "Annuler",
  noLocation: "Aucun lieu",
  pinnedLocation: "Lieu repéré",
  personCount_one: "{{count}} personne",
  personCount_many: "{{count}} de personnes",
  personCount_other: "{{count}} personnes",
  namesAndOthers_one: "{{names}} et {{count}} autre",
  namesAndOthers_many: "{{names}} et {{count}} d’autres",
  namesAndOthers_other: "{{names}} et {{count}} autres",
  badgeGreeting: "BONJOUR",
  badgeIntroduction: "je m’appelle",
}

export const tabs = {
  People: "Personnes",
  Quiz: "Quiz",
  FollowUps: "Suivis",
  Settings: "Réglages",
  due_one: "{{count}} à réviser",
  due_many: "{{count}} à réviser",
  due_other: "{{count}} à réviser",
  overdue_one: "{{count}} en retard",
  overdue_many: "{{count}} en retard",
  overdue_other: "{{count}} en retard",
}

export const dates = {
  today: "Aujourd’hui",
  yesterday: "Hier",
  tomorrow: "Demain",
  thisWeek: "Cette semaine",
  midSentence: { today: "aujourd’hui", yesterday: "hier", tomorrow: "demain" },
  patterns: {
    dayMonth: "D MMM",
    dayMonthYear: "D MMM YYYY",
    monthYear: "MMMM YYYY",
    birthday: "D MMMM",
  },
}

export const failures = {
  crash: {
    title: "Un problème est survenu",
    message: "Votre carnet est intact. Réessayez pour continuer.",
  },
  database: {
    title: "Impossible d’ouvrir votre carnet",
    message: "Rien n’a été supprimé. Vérifiez l’espace disponible et réessayez.",
  },
  newerDatabase: {
    title: "Mettez à jour Namepeg pour continuer",
    message: "Votre carnet vient d’une version plus récente. Rien n’a été modifié ni supprimé.",
  },
}
