export const browse = {
  viewSwitch: "Vista",
  views: { all: "Todas", folders: "Carpetas", places: "Lugares", map: "Mapa" },
  menu: "Más acciones",
  quiz: "Repasar",
  knownSummary_one: "{{count}} persona · te sabes {{knownCount}}",
  knownSummary_many: "{{count}} de personas · te sabes {{knownCount}}",
  knownSummary_other: "{{count}} personas · te sabes {{knownCount}}",
  knownProgress: "Nombres aprendidos",
  matchCount_one: "{{count}} resultado",
  matchCount_many: "{{count}} de resultados",
  matchCount_other: "{{count}} resultados",
}

export const selection = {
  start: "Seleccionar personas",
  cancel: "Dejar de seleccionar",
  count_one: "{{count}} persona",
  count_many: "{{count}} de personas",
  count_other: "{{count}} personas",
  delete: "Eliminar a las personas seleccionadas",
  selectAll: "Todas",
  selectNone: "Ninguna",
}

export const folders = {
  title: "Carpetas",
  chip: "Carpeta",
  count_one: "{{count}} carpeta",
  count_many: "{{count}} de carpetas",
  count_other: "{{count}} carpetas",
  change: "Cambiar las carpetas: {{names}}",
  addTo: "Elegir carpeta",
  addToNamed: "Añadir a «{{name}}»",
  addExisting: "Añadir desde tu libreta",
  added_one: "{{count}} persona añadida a «{{name}}»",
  added_many: "{{count}} de personas añadidas a «{{name}}»",
  added_other: "{{count}} personas añadidas a «{{name}}»",
  removeFrom: "Quitar de la carpeta",
  removed_one: "Has quitado a {{count}} persona de «{{name}}»",
  removed_many: "Has quitado a {{count}} de personas de «{{name}}»",
  removed_other: "Has quitado a {{count}} personas de «{{name}}»",
  manage: "Gestionar carpetas",
  new: "Nueva carpeta",
  create: "Crear",
  rename: "Renombrar la carpeta",
  renameNamed: "Renombrar {{name}}",
  name: "Nombre de la carpeta",
  namePlaceholder: "Un viaje, una clase, tu calle",
  nameTaken: "Ya tienes una carpeta con este nombre",
  actions: "Más acciones para {{name}}",
  managerFooter: "Al eliminar una carpeta, sus personas se conservan.",
  noMatches: "Sin resultados en las carpetas",
  showMatches_one: "Ver {{count}} resultado en Todas",
  showMatches_many: "Ver {{count}} de resultados en Todas",
  showMatches_other: "Ver {{count}} resultados en Todas",
  missing: "Esta carpeta ya no existe",
  delete: {
    label: "Eliminar la carpeta",
    labelNamed: "Eliminar {{name}}",
    title: "¿Eliminar la carpeta «{{name}}»?",
    message: "Las personas que contiene seguirán en tu libreta.",
    done: "Carpeta «{{name}}» eliminada",
  },
  none: {
    title: "Agrupa a tu gente",
    message:
      "Crea una carpeta para un viaje, una clase o tu calle y aprende sus nombres de una vez.",
  },
  empty: {
    title: "Aún no hay nadie",
    message: "Añade a alguien abajo o pega una lista entera de nombres.",
  },
}

export const places = {
  unlabelled: "Lugares sin nombre",
  missing: "Ya no hay nadie en este lugar",
  editNamed: "Editar el lugar: {{label}}",
  edit: {
    title: "Editar lugar",
    hint: "El lugar solo cambia para {{name}}.",
    moveHint: "Mueve el mapa para colocar el marcador",
    choose: "Elegir en el mapa",
    removePin: "Quitar el marcador",
    noPin: "Sin marcador",
    noPinMessage: "Con un marcador, {{name}} aparece en el mapa y cuando estás cerca.",
    useMyLocation: "Usar mi ubicación",
  },
}

export const map = {
  fitAll: "Ver a todo el mundo",
  myLocation: "Mi ubicación",
  youAreHere: "Estás aquí",
  backToMap: "Volver al mapa",
  noMatches: "Sin resultados en el mapa.",
  cluster_one: "{{name}} y {{count}} más",
  cluster_many: "{{name}} y {{count}} más",
  cluster_other: "{{name}} y {{count}} más",
  unavailable: "El mapa no está disponible. Aquí tienes tus lugares.",
  offline: "Sin conexión. Pueden faltar partes del mapa.",
  showPlaces: "Ver lugares",
  empty: {
    title: "Aún no hay marcadores",
    message:
      "Aquí aparecen las personas que añades con la ubicación activada. También puedes poner un marcador en su ficha.",
  },
  locationDenied: {
    title: "Namepeg no tiene acceso a la ubicación",
    message: "Permite el acceso en Ajustes para usar tu ubicación actual.",
  },
  locationFailed: "No se encontró tu ubicación. Comprueba que la localización esté activada.",
}

export const nearYou = {
  title: "Cerca de ti",
  titleAt: "Cerca de ti · {{label}}",
  distance: "A {{distanceM}} m",
  here: "Aquí mismo",
  empty: {
    title: "Nadie cerca de ti",
    message: "Cuando vuelvas a donde conociste a alguien, su nombre aparecerá aquí.",
    action: "Ver a todo el mundo",
  },
}
