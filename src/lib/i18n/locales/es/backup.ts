export const backup = {
  title: "Crear copia",
  never: "Nunca",
  daysAgo_one: "Hace {{count}} día",
  daysAgo_many: "Hace {{count}} de días",
  daysAgo_other: "Hace {{count}} días",
  contents: { people: "Personas", pictures: "Fotos y dibujos", lastBackup: "Última copia" },
  intro: {
    title: "Guarda una copia de todo",
    message:
      "Tu libreta solo está en este dispositivo. Una copia de seguridad es un archivo que lo recupera todo.",
  },
  empty: {
    title: "Aún no hay nada que copiar",
    message: "Añade primero a alguien o restaura una copia que ya tengas.",
  },
  notEncrypted:
    "El archivo no está cifrado. Quien lo tenga podrá leerlo, así que guárdalo en un lugar privado.",
  start: "Crear copia ahora",
  startAgain: "Crear otra copia",
  progress: "Creando tu copia…",
  shared: {
    title: "¿Está el archivo en un lugar seguro?",
    message:
      "Solo te protege si lo has guardado o enviado. Si cerraste el menú de compartir, crea otra copia.",
  },
  missingPictures_one: "Faltaba {{count}} imagen en este dispositivo y no está en el archivo.",
  missingPictures_many:
    "Faltaban {{count}} de imágenes en este dispositivo y no están en el archivo.",
  missingPictures_other:
    "Faltaban {{count}} imágenes en este dispositivo y no están en el archivo.",
  failure: {
    title: "No se pudo crear la copia",
    message: "Tus datos están a salvo. Comprueba el espacio libre y vuelve a intentarlo.",
  },
  suggestion: {
    newPeople_one: "{{count}} persona nueva sin copia de seguridad.",
    newPeople_many: "{{count}} de personas nuevas sin copia de seguridad.",
    newPeople_other: "{{count}} personas nuevas sin copia de seguridad.",
    oldChanges: "Tus cambios llevan un mes sin copia de seguridad.",
    dismiss: "Ocultar el aviso de copia de seguridad",
  },
}

export const restore = {
  title: "Restaurar",
  intro: {
    title: "Recupera tu libreta",
    message:
      "Elige una copia de seguridad de Namepeg. Verás qué contiene antes de que cambie nada.",
  },
  chooseFile: "Elegir un archivo",
  reading: "Comprobando la copia…",
  applying: "Restaurando…",
  backupDate: "Copia del {{date}}, {{time}}",
  modeLabel: "Cómo restaurar",
  modes: { merge: "Combinar", replace: "Reemplazar" },
  explanations: {
    merge:
      "La copia se añade a lo que ya tienes. Si alguien está en ambas partes, se conserva la versión más reciente. Tus ajustes no cambian.",
    replace:
      "Se elimina todo lo que hay en tu libreta y se restaura la copia con sus ajustes. El bloqueo de la app, la privacidad de las notificaciones y tu compra no cambian.",
  },
  changes: {
    added_one: "Se añadirá {{count}} persona",
    added_many: "Se añadirán {{count}} de personas",
    added_other: "Se añadirán {{count}} personas",
    updated_one: "{{count}} persona tendrá la versión de la copia",
    updated_many: "{{count}} de personas tendrán la versión de la copia",
    updated_other: "{{count}} personas tendrán la versión de la copia",
    unchanged_one: "{{count}} persona no cambia",
    unchanged_many: "{{count}} de personas no cambian",
    unchanged_other: "{{count}} personas no cambian",
    removed_one: "Se eliminará {{count}} persona",
    removed_many: "Se eliminarán {{count}} de personas",
    removed_other: "Se eliminarán {{count}} personas",
  },
  confirmReplace: {
    title: "¿Reemplazar toda tu libreta?",
    foldersOnly:
      "Se eliminarán tus carpetas. Solo volverá lo que haya en la copia. No se puede deshacer.",
    message_one:
      "Se eliminará {{count}} persona, con sus imágenes, recordatorios y tareas, y también tus carpetas. Solo volverá lo que haya en la copia. No se puede deshacer.",
    message_many:
      "Se eliminarán {{count}} de personas, con sus imágenes, recordatorios y tareas, y también tus carpetas. Solo volverá lo que haya en la copia. No se puede deshacer.",
    message_other:
      "Se eliminarán {{count}} personas, con sus imágenes, recordatorios y tareas, y también tus carpetas. Solo volverá lo que haya en la copia. No se puede deshacer.",
  },
  done: {
    title: "Copia restaurada",
    message_one: "Tu libreta tiene ahora {{count}} persona.",
    message_many: "Tu libreta tiene ahora {{count}} de personas.",
    message_other: "Tu libreta tiene ahora {{count}} personas.",
    showPeople: "Ir a Personas",
  },
  defaultFollowUpLabel: "Retomar el contacto",
  nothingChanged: "No ha cambiado nada en tu libreta.",
  unreadable: "No se puede leer esta copia",
  newerVersion: {
    title: "Esta copia necesita una app más reciente",
    message:
      "Se creó con una versión posterior de Namepeg. Actualiza la app y vuelve a intentarlo.",
  },
  failure: {
    title: "No se pudo restaurar la copia",
    message: "Comprueba el espacio libre y vuelve a intentarlo.",
  },
  faults: {
    empty: "El archivo está vacío.",
    truncated: "El archivo está incompleto. Puede que no terminara de copiarse o descargarse.",
    syntax: "El archivo está dañado o no es texto JSON en UTF-8.",
    notBackup: "El archivo no es una copia de Namepeg.",
    missingValue: "Falta {{path}}.",
    invalidValue: "{{path}} tiene un valor no permitido.",
    invalidTime: "{{path}} no es una fecha como 2027-01-13T10:00:00Z.",
    invalidImage: "La imagen de {{path}} está dañada.",
    tooLong: "{{path}} tiene más de {{limit, number}} caracteres.",
    duplicate: "{{path}} repite una entrada anterior.",
    brokenReference: "{{path}} apunta a algo que no está en el archivo.",
    tooManyEntries: "{{path}} supera el límite de {{limit, number}} entradas.",
    imageTooLarge: "Una imagen supera el límite de {{limit}} MB.",
    entryTooLarge: "Una entrada supera el límite de {{limit}} MB.",
    textTooLarge: "El texto del archivo supera el límite de {{limit}} MB.",
    tooDeep: "El archivo supera el límite de {{limit}} niveles de anidación.",
  },
}

export const pdf = {
  export: "Exportar PDF",
  noPeople: "Añade primero a alguien. El PDF incluye a todas las personas que has conocido.",
  emptyFolder: "Añade primero a alguien a esta carpeta.",
  layouts: {
    grid: { label: "Caras y nombres", description: "Una cuadrícula, para una clase o un equipo" },
    list: { label: "Lista", description: "Con trucos, lugares, fechas y notas" },
  },
  progress: "Creando tu PDF…",
  failure: {
    title: "No se pudo crear el PDF",
    message:
      "Comprueba el espacio libre. Si tienes muchas personas, prueba a exportar carpeta por carpeta.",
  },
  title: "Personas que he conocido",
  subtitle_one: "{{count}} persona · {{date}}",
  subtitle_many: "{{count}} de personas · {{date}}",
  subtitle_other: "{{count}} personas · {{date}}",
  pageLabel: "Página {{page}} de {{pageCount}}",
  columns: {
    name: "Nombre",
    hook: "Truco de memoria",
    place: "Lugar",
    date: "Fecha",
    note: "Nota",
  },
}
