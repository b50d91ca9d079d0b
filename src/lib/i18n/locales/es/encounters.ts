export const encounters = {
  metAgain: "Reencuentro",
  recorded: "Has vuelto a ver a {{name}}",
  title: "Encuentros",
  firstMeeting: "Primer encuentro",
  remove: "Quitar este encuentro",
  removeTitle: "¿Quitar este encuentro?",
  replacePictures: {
    title: "¿Reemplazar la imagen de {{name}}?",
    confirm: "Usar la nueva",
    cancel: "Dejar la anterior",
  },
}
