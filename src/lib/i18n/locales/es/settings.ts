export const purchase = {
  title: "Sin límite",
  buy: "Comprar",
  buyForPrice: "Comprar por {{price}}",
  restore: "Restaurar la compra",
  restoring: "Buscando…",
  restored: "Compra restaurada",
  lastFreeSlot: "Esta es la última de tus {{limit}} plazas gratis.",
  noFreeSlot: "Ya has usado tus {{limit}} plazas gratis. Paga una vez para guardar más.",
  offer: {
    title: "Sitio para toda tu gente",
    message:
      "Las primeras {{limit}} personas son gratis. Una sola compra quita el límite para siempre.",
  },
  benefits: {
    people: { title: "Personas sin límite", description: "Todo lo demás ya es gratis" },
    payment: { title: "Un solo pago", description: "Sin suscripción, nada que cancelar" },
    privacy: { title: "Igual de privado", description: "Sin cuenta, sin anuncios, sin rastreo" },
  },
  outcomes: {
    cancelled: "Compra cancelada. No se te ha cobrado nada.",
    pending: "Tu compra está pendiente de aprobación. Namepeg se desbloqueará cuando se complete.",
    failed: "No se pudo completar la compra. Vuelve a intentarlo.",
    unavailable: "La tienda no está disponible. Comprueba tu conexión y tu cuenta de la tienda.",
    notFound: "No se encontró ninguna compra en esta cuenta de la tienda.",
    restoreFailed: "No se pudo restaurar la compra. Vuelve a intentarlo.",
  },
  success: {
    title: "Ya no tienes límite",
    message: "Gracias. Añade a todas las personas que conozcas.",
    continue: "Continuar",
  },
  status: {
    free: "{{usedCount}} de {{limit}} plazas gratis",
    overLimit: "Superas el límite de {{limit}} personas gratis",
    payOnce: "Un pago y sin límite",
    pending: "Compra pendiente de aprobación",
    unlock: "Ampliar",
    unlimited: "Personas sin límite",
    thanks: "Compra realizada. ¡Gracias!",
  },
}

export const lock = {
  title: "Namepeg está bloqueado",
  hidden: "Tu libreta está oculta",
  message: "Usa tu cara, tu huella o el código del dispositivo para ver tu libreta.",
  failed: "Tu dispositivo no pudo confirmar que eres tú. Vuelve a intentarlo.",
  setting: "Bloqueo de la app",
  paused: "En pausa hasta que el dispositivo tenga un código",
  notChanged: "Tu dispositivo no pudo confirmar que eres tú, así que no ha cambiado nada.",
  passcodeRemoved: "Este dispositivo no tiene código, así que el bloqueo de la app está en pausa.",
  passcodeRequired: {
    title: "Primero crea un código",
    message:
      "El bloqueo de la app usa el bloqueo de pantalla del dispositivo. Crea un código en sus ajustes y vuelve a intentarlo.",
  },
  prompts: {
    unlock: "Desbloquear Namepeg",
    turnOn: "Activar el bloqueo de la app",
    turnOff: "Desactivar el bloqueo de la app",
  },
}

export const settings = {
  sections: {
    privacy: "Privacidad",
    remembering: "Memoria",
    data: "Tus datos",
    appearance: "Aspecto",
    about: "Información",
  },
  hideDetails: "Ocultar detalles en notificaciones",
  watchList: "Mostrar personas en el reloj",
  watchListDescription: "El bloqueo de la app no protege el reloj",
  aiHooks: "Trucos con IA",
  theme: "Tema",
  language: "Idioma",
  system: "Sistema",
  light: "Claro",
  dark: "Oscuro",
  version: "Versión",
  deleteAll: {
    label: "Borrar todos los datos",
    title: "¿Borrar todos los datos?",
    message:
      "Se eliminarán de este dispositivo todas las personas, imágenes, carpetas, recordatorios y tareas. No se puede deshacer.\n\nSe conservan tu compra, tus ajustes y las copias de seguridad que hayas guardado.",
    confirm: "Borrar todo",
    deleting: "Borrando…",
    done: "Se han borrado todos los datos",
    failed: "No se pudo borrar todo. Vuelve a intentarlo.",
  },
}

export const privacy = {
  title: "Tu privacidad",
  summaryTitle: "Sin cuenta, sin anuncios, sin rastreo",
  summary:
    "Namepeg no tiene servidor. Nunca vemos a quién has conocido, dónde has estado ni cómo usas la app.",
  local: "Lo que se queda en este dispositivo",
  outgoing: "Lo que sale de él",
  controls: "Lo que tú controlas",
  topics: {
    notebook: {
      title: "Tu libreta",
      text: "Los nombres, las notas, las imágenes, los lugares y los resultados de los test se guardan en este dispositivo. Las fotos se guardan sin datos de ubicación.",
    },
    voice: {
      title: "Tu voz y los trucos con IA",
      text: "La voz se convierte en texto en este dispositivo y después se borra la grabación. Los trucos con IA también se crean aquí.",
    },
    cloudBackup: {
      title: "Sin copia en la nube",
      text: "Namepeg queda fuera de las copias en la nube de iCloud y Android. Si pierdes este dispositivo, solo recuperarás tu libreta con una copia de seguridad que hayas guardado.",
    },
    geocoder: {
      title: "Nombres de lugares",
      text: "Para poner nombre al lugar del encuentro, sus coordenadas se envían al servicio de direcciones de tu dispositivo, normalmente de Apple o Google. Los nombres y las notas nunca se envían.",
    },
    maps: {
      title: "Mapas",
      text: "Los mapas son de Google. Cuando hay uno en pantalla, Google recibe la zona mostrada y tu dirección IP. Su software de mapas también envía datos del dispositivo, un identificador y datos de fallos y de uso. Nunca recibe los nombres de los marcadores.",
    },
    purchase: {
      title: "Tu compra",
      text: "El pago lo gestiona App Store o Google Play, y Namepeg le pregunta si has pagado. Nunca vemos tus datos de pago.",
    },
    watch: {
      title: "Tu reloj",
      text: "Los nombres, los trucos y los lugares van directamente a tu reloj enlazado. Con el bloqueo de la app activado, no recibe nada salvo que lo permitas. El dictado del reloj usa su propio servicio de voz, que puede funcionar por internet.",
    },
    exports: {
      title: "Lo que compartes",
      text: "Las copias de seguridad y los PDF solo van a donde tú los envíes. No están cifrados, así que guárdalos en un lugar seguro. Una persona que guardes en tus contactos se sincroniza igual que los demás contactos.",
    },
    permissions: {
      title: "Permisos",
      text: "Namepeg solo pide la ubicación, la cámara, el micrófono, los contactos y las notificaciones cuando una función los necesita, y funciona sin ninguno de ellos. Nunca usa tu ubicación en segundo plano.",
    },
    lock: {
      title: "Bloqueo de la app",
      text: "Si está activado, Namepeg se bloquea al abrirse y tras un minuto en segundo plano, y se oculta en el selector de apps. Tu dispositivo comprueba tu cara o tu huella. Namepeg nunca las ve.",
    },
    deletion: {
      title: "Borrado",
      text: "«Borrar todos los datos», en Ajustes, elimina de este dispositivo todas las personas e imágenes.",
    },
  },
}
