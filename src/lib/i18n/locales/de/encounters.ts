export const encounters = {
  metAgain: "Wieder getroffen",
  recorded: "{{name}} wieder getroffen",
  title: "Treffen",
  firstMeeting: "Erstes Treffen",
  remove: "Treffen entfernen",
  removeTitle: "Dieses Treffen entfernen?",
  replacePictures: {
    title: "Bild von {{name}} ersetzen?",
    confirm: "Neues verwenden",
    cancel: "Altes behalten",
  },
}
