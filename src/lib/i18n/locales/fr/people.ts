export const people = {
  searchPlaceholder: "Nom, lieu ou note",
  similarNames: "Noms proches",
  moreBySearch: "{{hiddenCount}} de plus avec la recherche",
  empty: {
    title: "Une rencontre ?\nTouchez pour l’ajouter.",
    message: "Un nom suffit. Pas de compte, et vos notes restent sur cet appareil.",
    restore: "Restaurer une sauvegarde",
  },
  noResults: {
    title: "Aucun résultat",
    message: "Essayez un lieu, un métier ou un mot de votre aide-mémoire.",
    add: "Ajouter « {{name}} »",
  },
  delete: {
    title_one: "Supprimer {{name}} ?",
    title_many: "Supprimer {{count}} de personnes ?",
    title_other: "Supprimer {{count}} personnes ?",
    message: "Les notes, images, rappels et suivis associés seront aussi supprimés.",
    done_one: "Fiche supprimée : {{name}}",
    done_many: "{{count}} de fiches supprimées",
    done_other: "{{count}} fiches supprimées",
  },
}

export const person = {
  actions: "Autres actions pour {{name}}",
  added: "Ajout : {{date}}",
  changed: "Modification : {{date}}",
  quizMe: "Me tester",
  addNote: "Ajouter une note",
  missing: "Cette personne n’est plus dans votre carnet",
}

export const fields = {
  name: "Nom",
  hook: "Aide-mémoire",
  hookPlaceholder: "Un détail pour s’en souvenir ?",
  place: "Lieu",
  placePlaceholder: "Où était-ce ?",
  note: "Note",
  notePlaceholder: "De quoi vous avez parlé",
  pronunciation: "Prononciation",
  pronunciationPlaceholder: "Par exemple : chi-vône",
  company: "Entreprise",
  companyPlaceholder: "Son lieu de travail",
  role: "Fonction",
  rolePlaceholder: "Son métier",
  meetingContext: "Contexte de la rencontre",
  meetingContextPlaceholder: "Par qui, à quelle occasion",
  birthday: "Anniversaire",
  birthdayDay: "Jour de l’anniversaire",
  birthdayMonth: "Mois de l’anniversaire",
  noBirthday: "Aucune date",
  day: "Jour",
  month: "Mois",
  metDate: "Date de rencontre",
  metTime: "Heure de rencontre",
}

export const capture = {
  title: "Ajouter quelqu’un",
  addByVoice: "Ajouter à la voix",
  locating: "Localisation…",
  more: "Plus",
  less: "Moins",
  saveAndAddNext: "Enregistrer et continuer",
  saved: "{{name}} est dans le carnet",
  draft: {
    named: "Brouillon : {{name}}",
    unnamed: "Vous avez un brouillon",
    resume: "Reprendre",
    discard: "Supprimer le brouillon",
  },
  namesakes: {
    title_one: "Vous connaissez déjà {{count}} personne nommée {{name}}. Enregistrer quand même ?",
    title_many:
      "Vous connaissez déjà {{count}} de personnes nommées {{name}}. Enregistrer quand même ?",
    title_other:
      "Vous connaissez déjà {{count}} personnes nommées {{name}}. Enregistrer quand même ?",
    save: "Enregistrer quand même",
    view: "Voir",
  },
}
