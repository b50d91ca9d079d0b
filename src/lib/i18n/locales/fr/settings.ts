export const purchase = {
  title: "Version illimitée",
  buy: "Acheter",
  buyForPrice: "Acheter pour {{price}}",
  restore: "Restaurer l’achat",
  restoring: "Vérification…",
  restored: "Votre achat est restauré",
  lastFreeSlot: "C’est la dernière de vos {{limit}} places gratuites.",
  noFreeSlot: "Vos {{limit}} places gratuites sont prises. Payez une fois pour continuer.",
  offer: {
    title: "De la place pour tout le monde",
    message:
      "Les {{limit}} premières places sont gratuites. Un seul achat lève la limite pour de bon.",
  },
  benefits: {
    people: { title: "Places illimitées", description: "Tout le reste est déjà gratuit" },
    payment: { title: "Un seul paiement", description: "Pas d’abonnement, rien à résilier" },
    privacy: { title: "Toujours privé", description: "Ni compte, ni publicité, ni pistage" },
  },
  outcomes: {
    cancelled: "Achat annulé. Rien ne vous a été facturé.",
    pending: "Votre achat attend une validation. Namepeg se débloquera dès qu’il sera accepté.",
    failed: "L’achat n’a pas abouti. Réessayez.",
    unavailable: "La boutique est indisponible. Vérifiez votre connexion et votre compte.",
    notFound: "Aucun achat trouvé pour ce compte.",
    restoreFailed: "Impossible de restaurer votre achat. Réessayez.",
  },
  success: {
    title: "La limite est levée",
    message: "Merci ! Ajoutez autant de personnes que vous en rencontrez.",
    continue: "Continuer",
  },
  status: {
    free: "Places gratuites : {{usedCount}} sur {{limit}}",
    overLimit: "Limite de {{limit}} places gratuites dépassée",
    payOnce: "Illimité en un achat",
    pending: "Achat en attente de validation",
    unlock: "Débloquer",
    unlimited: "Places illimitées",
    thanks: "Achat effectué. Merci !",
  },
}

export const lock = {
  title: "Namepeg est verrouillé",
  hidden: "Votre carnet est masqué",
  message:
    "Utilisez votre visage, votre empreinte ou le code de l’appareil pour ouvrir votre carnet.",
  failed: "Votre appareil n’a pas pu vous identifier. Réessayez.",
  setting: "Verrouillage de l’app",
  paused: "En pause tant que l’appareil n’a pas de code",
  notChanged: "Votre appareil n’a pas pu vous identifier. Rien n’a changé.",
  passcodeRemoved: "Cet appareil n’a pas de code : le verrouillage de l’app est en pause.",
  passcodeRequired: {
    title: "Définissez d’abord un code",
    message:
      "Le verrouillage de l’app utilise celui de l’écran. Définissez un code dans les réglages de l’appareil, puis réessayez.",
  },
  prompts: {
    unlock: "Déverrouiller Namepeg",
    turnOn: "Activer le verrouillage de l’app",
    turnOff: "Désactiver le verrouillage de l’app",
  },
}

export const settings = {
  sections: {
    privacy: "Confidentialité",
    remembering: "Mémorisation",
    data: "Vos données",
    appearance: "Apparence",
    about: "À propos",
  },
  hideDetails: "Notifications sans détails",
  watchList: "Afficher la liste sur la montre",
  watchListDescription: "Le verrouillage ne protège pas la montre",
  aiHooks: "Aide-mémoire par IA",
  theme: "Thème",
  language: "Langue",
  system: "Système",
  light: "Clair",
  dark: "Sombre",
  version: "Version",
  deleteAll: {
    label: "Effacer les données",
    title: "Effacer toutes les données ?",
    message:
      "Les personnes, images, dossiers, rappels et suivis seront tous supprimés de cet appareil. Cette action est définitive.\n\nVotre achat, vos réglages et vos fichiers de sauvegarde sont conservés.",
    confirm: "Tout effacer",
    deleting: "Effacement…",
    done: "Toutes les données sont effacées",
    failed: "Tout n’a pas pu être effacé. Réessayez.",
  },
}

export const privacy = {
  title: "Votre vie privée",
  summaryTitle: "Ni compte, ni publicité, ni pistage",
  summary:
    "Namepeg n’a pas de serveur. Nous ne voyons jamais qui vous rencontrez, où vous étiez ni comment vous utilisez l’app.",
  local: "Ce qui reste sur cet appareil",
  outgoing: "Ce qui en sort",
  controls: "Ce que vous contrôlez",
  topics: {
    notebook: {
      title: "Votre carnet",
      text: "Les noms, notes, images, lieux et résultats des quiz sont stockés sur cet appareil. Les photos sont enregistrées sans leurs données de localisation.",
    },
    voice: {
      title: "Votre voix et l’IA",
      text: "La voix est transcrite sur cet appareil, puis l’enregistrement est supprimé. Les aide-mémoire par IA y sont aussi créés.",
    },
    cloudBackup: {
      title: "Aucune copie dans le cloud",
      text: "Namepeg est exclu des sauvegardes cloud d’iCloud et d’Android. Si vous perdez cet appareil, seul un fichier de sauvegarde que vous avez conservé peut rétablir votre carnet.",
    },
    geocoder: {
      title: "Noms de lieux",
      text: "Pour nommer le lieu d’une rencontre, ses coordonnées sont envoyées au service d’adresses de votre appareil, en général celui d’Apple ou de Google. Les noms et les notes ne le sont jamais.",
    },
    maps: {
      title: "Cartes",
      text: "Les cartes viennent de Google. Quand l’une d’elles est à l’écran, Google reçoit la zone affichée et votre adresse IP. Son logiciel envoie aussi des informations sur l’appareil, un identifiant et des données de plantage et d’utilisation. Il ne reçoit jamais les noms des repères.",
    },
    purchase: {
      title: "Votre achat",
      text: "L’App Store ou Google Play encaisse le paiement, et Namepeg lui demande si vous avez payé. Nous ne voyons jamais vos données de paiement.",
    },
    watch: {
      title: "Votre montre",
      text: "Les noms, aide-mémoire et lieux vont directement à votre montre jumelée. Si le verrouillage de l’app est activé, elle ne reçoit rien sans votre accord. La dictée sur la montre utilise son propre service vocal, qui peut fonctionner en ligne.",
    },
    exports: {
      title: "Ce que vous partagez",
      text: "Les sauvegardes et les PDF ne vont que là où vous les envoyez. Ils ne sont pas chiffrés : gardez-les en lieu sûr. Une personne ajoutée à vos contacts est synchronisée comme vos autres contacts.",
    },
    permissions: {
      title: "Autorisations",
      text: "Namepeg ne demande la localisation, l’appareil photo, le micro, les contacts et les notifications que lorsqu’une fonction en a besoin, et peut s’en passer. Votre position n’est jamais utilisée en arrière-plan.",
    },
    lock: {
      title: "Verrouillage de l’app",
      text: "S’il est activé, Namepeg se verrouille au lancement et après une minute d’absence, et se masque dans le sélecteur d’apps. Votre appareil vérifie votre visage ou votre empreinte. Namepeg ne les voit jamais.",
    },
    deletion: {
      title: "Effacement",
      text: "« Effacer les données », dans Réglages, supprime toutes les personnes et toutes les images de cet appareil.",
    },
  },
}
