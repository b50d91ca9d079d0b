export const dictation = {
  start: "Say the name",
  stop: "Stop listening",
  listening: "Listening…",
  transcribing: "One moment…",
  heard: "Heard {{name}}",
  problems: {
    unavailable:
      "This device can’t turn speech into text offline, so nothing was recorded. Type the name instead.",
    denied: "To say a name, allow Namepeg to use the microphone.",
    noSpeech: "Didn’t catch a name.",
    failed: "Dictation didn’t work this time.",
  },
} as const

export const pictures = {
  photoUri: {
    label: "Photo",
    add: "Add a photo",
    change: "Change photo",
    view: "View photo",
    description: "Photo of {{name}}",
    remove: "Remove photo",
    removeTitle: "Remove this photo?",
    missing: "There is no photo to show",
  },
  sketchUri: {
    label: "Sketch",
    add: "Add a sketch",
    change: "Change sketch",
    view: "View sketch",
    description: "Sketch of {{name}}",
    remove: "Remove sketch",
    removeTitle: "Remove this sketch?",
    missing: "There is no sketch to show",
  },
  addPortrait: "Add a photo of {{name}}",
  missingMessage: "Add a new one to help you put a name to the face.",
  takePhoto: "Take photo",
  choosePhoto: "Choose from library",
  drawSketch: "Draw a new sketch",
  replace: "Replace",
  removeMessage: "This can’t be undone.",
  photoFailed: "That photo couldn’t be added. Try another, or check your free storage.",
} as const

export const camera = {
  title: "Photo",
  useFront: "Switch to the front camera",
  useBack: "Switch to the back camera",
  newPhoto: "New photo",
  retake: "Retake",
  use: "Use photo",
  captureFailed: "The photo couldn’t be taken. Check your free storage and try again.",
  denied: {
    title: "The camera is off for Namepeg",
    message: "Allow it in Settings, or choose a photo you already have.",
  },
  failed: {
    title: "The camera didn’t start",
    message: "Another app may be using it. Try again, or choose a photo you already have.",
  },
} as const

export const photoRound = {
  title: "Photos",
  progress: "Progress",
  position: "{{position}} of {{total}}",
  skip: "Skip",
  added_one: "{{count}} photo added",
  added_other: "{{count}} photos added",
  noneAdded: "No photos added",
  finishedMessage: "You can add or change a photo on anyone’s page, any time.",
} as const

export const sketch = {
  title: "Sketch",
  canvas: "Drawing area",
  hint: "Draw what stands out:\nglasses, hair, a hat",
  clear: "Clear",
  ink: "Colour",
  inks: { black: "Black", blue: "Blue", red: "Red", green: "Green", purple: "Purple" },
  saveFailed: "The sketch couldn’t be saved. Check your free storage and try again.",
} as const

export const memoryHooks = {
  edit: "Edit memory hook: {{hook}}",
  add: "Add a memory hook: What will help you remember?",
  suggest: "Try an AI hook",
  thinking: "Thinking of a hook…",
  origins: {
    model: "Written by this device’s AI model",
    template: "From Namepeg’s word list",
  },
  replaces: "Replaces “{{hook}}”",
  editTitle: "Make it your own",
  accept: "Accept",
  retry: "Retry",
  dismiss: "Dismiss suggestion",
  saved: "Hook saved",
} as const

export const contacts = {
  tile: "To contacts",
  savedTile: "In contacts",
  save: "Save to contacts",
  saveAgain: "In contacts. Save again",
  saved: "Saved {{name}} to your contacts",
  failed: "The contact couldn’t be saved. Try again.",
  duplicate: {
    title: "Save {{name}} again?",
    message: "You’ve already saved them to your contacts. Saving again creates a duplicate.",
    confirm: "Save again",
  },
  denied: {
    title: "Allow access to contacts",
    message:
      "Namepeg needs it to add {{name}}. It never reads your contacts. You can allow it in Settings.",
  },
} as const
