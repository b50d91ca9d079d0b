export const people = {
  searchPlaceholder: "Nombre, lugar o nota",
  similarNames: "Nombres parecidos",
  moreBySearch: "Busca para ver {{hiddenCount}} más",
  empty: {
    title: "¿Has conocido a alguien?\nToca y añade su nombre.",
    message: "Basta con el nombre. No necesitas cuenta y tus notas se quedan en este dispositivo.",
    restore: "Restaurar una copia",
  },
  noResults: {
    title: "Sin resultados",
    message: "Prueba con un lugar, una profesión o una palabra de tu truco.",
    add: "Añadir a «{{name}}»",
  },
  delete: {
    title_one: "¿Eliminar a {{name}}?",
    title_many: "¿Eliminar a {{count}} de personas?",
    title_other: "¿Eliminar a {{count}} personas?",
    message: "También se eliminarán sus notas, imágenes, recordatorios y tareas.",
    done_one: "Has eliminado a {{name}}",
    done_many: "Has eliminado a {{count}} de personas",
    done_other: "Has eliminado a {{count}} personas",
  },
}

export const person = {
  actions: "Más acciones para {{name}}",
  added: "Añadida: {{date}}",
  changed: "Modificada: {{date}}",
  quizMe: "Repasar",
  addNote: "Añadir una nota",
  missing: "Esta persona ya no está en tu libreta",
}

export const fields = {
  name: "Nombre",
  hook: "Truco de memoria",
  hookPlaceholder: "¿Qué te ayudará a recordar?",
  place: "Lugar",
  placePlaceholder: "¿Dónde fue el encuentro?",
  note: "Nota",
  notePlaceholder: "Temas de la conversación",
  pronunciation: "Pronunciación",
  pronunciationPlaceholder: "Cómo suena, p. ej., shi-VÓN",
  company: "Empresa",
  companyPlaceholder: "Dónde trabaja",
  role: "Cargo",
  rolePlaceholder: "A qué se dedica",
  meetingContext: "Cómo fue el encuentro",
  meetingContextPlaceholder: "A través de quién",
  birthday: "Cumpleaños",
  birthdayDay: "Día del cumpleaños",
  birthdayMonth: "Mes del cumpleaños",
  noBirthday: "Sin fecha",
  day: "Día",
  month: "Mes",
  metDate: "Fecha del encuentro",
  metTime: "Hora del encuentro",
}

export const capture = {
  title: "Añadir a alguien",
  addByVoice: "Añadir por voz",
  locating: "Localizando…",
  more: "Más",
  less: "Menos",
  saveAndAddNext: "Guardar y seguir",
  saved: "Has guardado a {{name}}",
  draft: {
    named: "Sin guardar: {{name}}",
    unnamed: "Tienes un borrador sin guardar",
    resume: "Continuar",
    discard: "Descartar el borrador",
  },
  namesakes: {
    title_one: "Ya conoces a {{count}} persona que se llama {{name}}. ¿Guardar igualmente?",
    title_many: "Ya conoces a {{count}} de personas que se llaman {{name}}. ¿Guardar igualmente?",
    title_other: "Ya conoces a {{count}} personas que se llaman {{name}}. ¿Guardar igualmente?",
    save: "Guardar igualmente",
    view: "Ver",
  },
}
