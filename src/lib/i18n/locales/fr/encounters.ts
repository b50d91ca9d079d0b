export const encounters = {
  metAgain: "Nouvelle rencontre",
  recorded: "Vous avez revu {{name}}",
  title: "Rencontres",
  firstMeeting: "Première rencontre",
  remove: "Retirer cette rencontre",
  removeTitle: "Retirer cette rencontre ?",
  replacePictures: {
    title: "Remplacer l’image pour {{name}} ?",
    confirm: "Utiliser la nouvelle",
    cancel: "Garder l’ancienne",
  },
}
