export const dictation = {
  start: "Decir el nombre",
  stop: "Dejar de escuchar",
  listening: "Escuchando…",
  transcribing: "Un momento…",
  heard: "Se ha entendido: {{name}}",
  problems: {
    unavailable:
      "Este dispositivo no convierte la voz en texto sin conexión, así que no se ha grabado nada. Escribe el nombre.",
    denied: "Para decir un nombre, permite que Namepeg use el micrófono.",
    noSpeech: "No se ha entendido ningún nombre.",
    failed: "El dictado no ha funcionado.",
  },
}

export const pictures = {
  photoUri: {
    label: "Foto",
    add: "Añadir foto",
    change: "Cambiar la foto",
    view: "Ver la foto",
    description: "Foto de {{name}}",
    remove: "Quitar la foto",
    removeTitle: "¿Quitar esta foto?",
    missing: "No hay ninguna foto",
  },
  sketchUri: {
    label: "Dibujo",
    add: "Añadir dibujo",
    change: "Cambiar el dibujo",
    view: "Ver el dibujo",
    description: "Dibujo de {{name}}",
    remove: "Quitar el dibujo",
    removeTitle: "¿Quitar este dibujo?",
    missing: "No hay ningún dibujo",
  },
  addPortrait: "Añadir una foto de {{name}}",
  missingMessage: "Añade otra imagen para ponerle cara al nombre.",
  takePhoto: "Hacer una foto",
  choosePhoto: "Elegir de la galería",
  drawSketch: "Hacer otro dibujo",
  replace: "Reemplazar",
  removeMessage: "No se puede deshacer.",
  photoFailed: "No se pudo añadir la foto. Prueba con otra o comprueba el espacio libre.",
}

export const camera = {
  title: "Foto",
  useFront: "Cambiar a la cámara frontal",
  useBack: "Cambiar a la cámara trasera",
  newPhoto: "Foto nueva",
  retake: "Repetir",
  use: "Usar foto",
  captureFailed: "No se pudo hacer la foto. Comprueba el espacio libre y vuelve a intentarlo.",
  denied: {
    title: "Namepeg no tiene acceso a la cámara",
    message: "Permítelo en Ajustes o elige una foto que ya tengas.",
  },
  failed: {
    title: "La cámara no se ha iniciado",
    message:
      "Puede que otra app la esté usando. Vuelve a intentarlo o elige una foto que ya tengas.",
  },
}

export const photoRound = {
  title: "Fotos",
  progress: "Progreso",
  position: "{{position}} de {{total}}",
  skip: "Omitir",
  added_one: "{{count}} foto añadida",
  added_many: "{{count}} de fotos añadidas",
  added_other: "{{count}} fotos añadidas",
  noneAdded: "No has añadido fotos",
  finishedMessage: "Puedes añadir o cambiar una foto cuando quieras en la ficha de cada persona.",
}

export const sketch = {
  title: "Dibujo",
  canvas: "Área de dibujo",
  hint: "Dibuja lo que destaca:\ngafas, pelo, un sombrero",
  clear: "Borrar",
  ink: "Color",
  inks: { black: "Negro", blue: "Azul", red: "Rojo", green: "Verde", purple: "Morado" },
  saveFailed: "No se pudo guardar el dibujo. Comprueba el espacio libre y vuelve a intentarlo.",
}

export const memoryHooks = {
  edit: "Editar el truco de memoria: {{hook}}",
  add: "Añadir un truco de memoria: ¿Qué te ayudará a recordar?",
  suggest: "Probar un truco con IA",
  thinking: "Pensando un truco…",
  origins: {
    model: "Escrito por la IA de este dispositivo",
    template: "De la lista de palabras de Namepeg",
  },
  replaces: "Reemplaza a «{{hook}}»",
  editTitle: "Hazlo tuyo",
  accept: "Aceptar",
  retry: "Repetir",
  dismiss: "Descartar la sugerencia",
  saved: "Truco guardado",
}

export const contacts = {
  tile: "A contactos",
  savedTile: "En contactos",
  save: "Guardar en contactos",
  saveAgain: "En contactos. Volver a guardar",
  saved: "Has guardado a {{name}} en tus contactos",
  failed: "No se pudo guardar el contacto. Vuelve a intentarlo.",
  duplicate: {
    title: "¿Volver a guardar a {{name}}?",
    message:
      "Esta persona ya está en tus contactos. Si vuelves a guardarla, se creará un duplicado.",
    confirm: "Volver a guardar",
  },
  denied: {
    title: "Permite el acceso a los contactos",
    message:
      "Namepeg lo necesita para añadir a {{name}}. Nunca lee tus contactos. Puedes permitirlo en Ajustes.",
  },
}
