export const common = {
  add: "Añadir",
  back: "Atrás",
  cancel: "Cancelar",
  clearSearch: "Borrar la búsqueda",
  close: "Cerrar",
  delete: "Eliminar",
  discard: "Descartar",
  discardTitle: "¿Descartar los cambios?",
  dismiss: "Ocultar",
  done: "Listo",
  edit: "Editar",
  keepEditing: "Seguir editando",
  loading: "Cargando",
  notNow: "Ahora no",
  ok: "Aceptar",
  openSettings: "Abrir Ajustes",
  remove: "Quitar",
  retry: "Reintentar",
  save: "Guardar",
  saveFailed: "No se pudo guardar. Comprueba el espacio libre y vuelve a intentarlo.",
  search: "Buscar",
  undo: "Deshacer",
  noLocation: "Sin ubicación",
  pinnedLocation: "Ubicación fijada",
  personCount_one: "{{count}} persona",
  personCount_many: "{{count}} de personas",
  personCount_other: "{{count}} personas",
  namesAndOthers_one: "{{names}} y {{count}} más",
  namesAndOthers_many: "{{names}} y {{count}} más",
  namesAndOthers_other: "{{names}} y {{count}} más",
  badgeGreeting: "HOLA",
  badgeIntroduction: "me llamo",
}

export const tabs = {
  People: "Personas",
  Quiz: "Test",
  FollowUps: "Tareas",
  Settings: "Ajustes",
  due_one: "{{count}} pendiente",
  due_many: "{{count}} pendientes",
  due_other: "{{count}} pendientes",
  overdue_one: "{{count}} atrasada",
  overdue_many: "{{count}} atrasadas",
  overdue_other: "{{count}} atrasadas",
}

export const dates = {
  today: "Hoy",
  yesterday: "Ayer",
  tomorrow: "Mañana",
  thisWeek: "Esta semana",
  midSentence: { today: "hoy", yesterday: "ayer", tomorrow: "mañana" },
  patterns: {
    dayMonth: "D MMM",
    dayMonthYear: "D MMM YYYY",
    monthYear: "MMMM [de] YYYY",
    birthday: "D [de] MMMM",
  },
}

export const failures = {
  crash: {
    title: "Algo ha fallado",
    message: "Tus datos están a salvo. Vuelve a intentarlo para continuar.",
  },
  database: {
    title: "No se puede abrir tu libreta",
    message: "No se ha borrado nada. Comprueba el espacio libre y vuelve a intentarlo.",
  },
  newerDatabase: {
    title: "Actualiza Namepeg para continuar",
    message:
      "Tu libreta se guardó con una versión más reciente. No se ha cambiado ni borrado nada.",
  },
}
