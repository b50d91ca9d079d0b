export const purchase = {
  title: "Upgrade",
  buy: "Buy",
  buyForPrice: "Buy for {{price}}",
  restore: "Restore purchase",
  restoring: "Checking…",
  restored: "Your purchase is restored",
  lastFreeSlot: "This is the last of your {{limit}} free people.",
  noFreeSlot: "Your {{limit}} free people are used. Pay once to save more.",
  offer: {
    title: "Room for everyone you meet",
    message: "Your first {{limit}} people are free. One purchase removes the limit for good.",
  },
  benefits: {
    people: { title: "Unlimited people", description: "Every other feature is already free" },
    payment: { title: "Pay once", description: "No subscription, nothing to cancel" },
    privacy: { title: "Still private", description: "No account, no ads, no tracking" },
  },
  outcomes: {
    cancelled: "Cancelled. You haven’t been charged.",
    pending: "Your purchase is waiting for approval. Namepeg unlocks once it goes through.",
    failed: "The purchase didn’t go through. Try again.",
    unavailable: "The store isn’t available. Check your connection and your store account.",
    notFound: "No purchase was found for this store account.",
    restoreFailed: "Your purchase couldn’t be restored. Try again.",
  },
  success: {
    title: "Unlimited people unlocked",
    message: "Thank you. Add as many people as you meet.",
    continue: "Continue",
  },
  status: {
    free: "{{usedCount}} of {{limit}} free people",
    overLimit: "Over the free limit of {{limit}} people",
    payOnce: "Pay once for unlimited",
    pending: "Purchase waiting for approval",
    unlock: "Unlock",
    unlimited: "Unlimited people",
    thanks: "Purchased. Thank you!",
  },
} as const

export const lock = {
  title: "Namepeg is locked",
  hidden: "Your people are hidden",
  message: "Use your face, fingerprint or device passcode to see your people.",
  failed: "Your device couldn’t confirm that it’s you. Try again.",
  setting: "App lock",
  paused: "Paused until this device has a passcode",
  notChanged: "Your device couldn’t confirm that it’s you, so nothing changed.",
  passcodeRemoved: "This device has no passcode, so the app lock is paused.",
  passcodeRequired: {
    title: "Set a passcode first",
    message:
      "The app lock uses this device’s own screen lock. Set a passcode in the device’s settings, then try again.",
  },
  prompts: {
    unlock: "Unlock Namepeg",
    turnOn: "Turn on the app lock",
    turnOff: "Turn off the app lock",
  },
} as const

export const settings = {
  sections: {
    privacy: "Privacy",
    remembering: "Remembering",
    data: "Your data",
    appearance: "Appearance",
    about: "About",
  },
  hideDetails: "Hide details in notifications",
  watchList: "Show people on the watch",
  watchListDescription: "The app lock doesn’t cover the watch",
  aiHooks: "AI hooks",
  theme: "Theme",
  language: "Language",
  system: "System",
  light: "Light",
  dark: "Dark",
  version: "Version",
  deleteAll: {
    label: "Delete all data",
    title: "Delete all data?",
    message:
      "Every person, picture, folder, reminder and follow-up is removed from this device. This can’t be undone.\n\nYour purchase, your settings and any backup files you saved are kept.",
    confirm: "Delete everything",
    deleting: "Deleting…",
    done: "All data deleted",
    failed: "Not everything could be deleted. Try again.",
  },
} as const

export const privacy = {
  title: "Your privacy",
  summaryTitle: "No account, no ads, no tracking",
  summary:
    "Namepeg has no server. We never see who you met, where you were or how you use the app.",
  local: "What stays on this device",
  outgoing: "What leaves it",
  controls: "What you control",
  topics: {
    notebook: {
      title: "Your notebook",
      text: "Names, notes, pictures, places and quiz results are stored on this device. Photos are saved without their location data.",
    },
    voice: {
      title: "Your voice and AI hooks",
      text: "Speech is turned into text on this device, and the recording is then deleted. AI hooks are written here too.",
    },
    cloudBackup: {
      title: "No cloud copy",
      text: "Namepeg is left out of iCloud and Android cloud backups. If you lose this device, only a backup file you saved can bring your people back.",
    },
    geocoder: {
      title: "Place names",
      text: "To name the place where you met, its coordinates go to your device’s address service, usually run by Apple or Google. Names and notes never do.",
    },
    maps: {
      title: "Maps",
      text: "Maps come from Google. When one is on screen, Google receives the area shown and your IP address. Its map software also sends device details, an identifier, and crash and usage data. It never gets the names on the pins.",
    },
    purchase: {
      title: "Your purchase",
      text: "The App Store or Google Play takes the payment, and Namepeg asks it whether you’ve paid. We never see your payment details.",
    },
    watch: {
      title: "Your watch",
      text: "Names, hooks and places go directly to your paired watch. With the app lock on, it gets none of them unless you allow it. Dictation on the watch uses the watch’s own speech service, which may work online.",
    },
    exports: {
      title: "What you share",
      text: "Backups and PDFs go only where you send them. They aren’t encrypted, so keep them somewhere safe. A person you save to your contacts syncs wherever your contacts do.",
    },
    permissions: {
      title: "Permissions",
      text: "Namepeg asks for location, camera, microphone, contacts and notifications only when a feature needs them, and works without any of them. It never uses your location in the background.",
    },
    lock: {
      title: "App lock",
      text: "When it’s on, Namepeg locks at launch and after a minute away, and hides itself in the app switcher. Your device checks your face or fingerprint. Namepeg never sees them.",
    },
    deletion: {
      title: "Deleting",
      text: "“Delete all data” in Settings removes every person and picture from this device.",
    },
  },
} as const
