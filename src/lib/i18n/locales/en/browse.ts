export const browse = {
  viewSwitch: "View",
  views: { all: "All", folders: "Folders", places: "Places", map: "Map" },
  menu: "More actions",
  quiz: "Quiz",
  knownSummary_one: "{{count}} person · {{knownCount}} known",
  knownSummary_other: "{{count}} people · {{knownCount}} known",
  knownProgress: "Names known",
  matchCount_one: "{{count}} match",
  matchCount_other: "{{count}} matches",
} as const

export const selection = {
  start: "Select people",
  cancel: "Stop selecting",
  count_one: "{{count}} selected",
  count_other: "{{count}} selected",
  delete: "Delete selected people",
  selectAll: "Select all",
  selectNone: "Select none",
} as const

export const folders = {
  title: "Folders",
  chip: "Folder",
  count_one: "{{count}} folder",
  count_other: "{{count}} folders",
  change: "Change folders: {{names}}",
  addTo: "Add to folder",
  addToNamed: "Add to {{name}}",
  addExisting: "Add from your notebook",
  added_one: "Added {{count}} person to {{name}}",
  added_other: "Added {{count}} people to {{name}}",
  removeFrom: "Remove from folder",
  removed_one: "Removed {{count}} person from {{name}}",
  removed_other: "Removed {{count}} people from {{name}}",
  manage: "Manage folders",
  new: "New folder",
  create: "Create",
  rename: "Rename folder",
  renameNamed: "Rename {{name}}",
  name: "Folder name",
  namePlaceholder: "A trip, a class, your street",
  nameTaken: "You already have a folder with this name",
  actions: "More actions for {{name}}",
  managerFooter: "Deleting a folder keeps its people.",
  noMatches: "No match in any folder",
  showMatches_one: "Show {{count}} match in All",
  showMatches_other: "Show {{count}} matches in All",
  missing: "This folder no longer exists",
  delete: {
    label: "Delete folder",
    labelNamed: "Delete {{name}}",
    title: "Delete the folder “{{name}}”?",
    message: "Everyone in it stays in your notebook.",
    done: "Deleted the folder {{name}}",
  },
  none: {
    title: "Keep people together",
    message: "Make a folder for a trip, a class or your street, and learn its names in one go.",
  },
  empty: {
    title: "No one here yet",
    message: "Add someone below, or paste a whole list of names.",
  },
} as const

export const places = {
  unlabelled: "Unnamed places",
  missing: "No one is saved at this place any more",
  editNamed: "Edit place: {{label}}",
  edit: {
    title: "Edit place",
    hint: "This changes the place for {{name}} only.",
    moveHint: "Move the map to position the pin",
    choose: "Choose on the map",
    removePin: "Remove pin",
    noPin: "No pin",
    noPinMessage: "With a pin, {{name}} shows on the map and when you’re nearby.",
    useMyLocation: "Use my location",
  },
} as const

export const map = {
  fitAll: "Show everyone",
  myLocation: "My location",
  youAreHere: "You are here",
  backToMap: "Back to the map",
  noMatches: "No one on the map matches.",
  cluster_one: "{{name}} and {{count}} other",
  cluster_other: "{{name}} and {{count}} others",
  unavailable: "The map isn’t available, so here are your places.",
  offline: "You’re offline, so parts of the map may be missing.",
  showPlaces: "Show places",
  empty: {
    title: "No pins yet",
    message: "People you add with location on appear here. You can also add a pin on their page.",
  },
  locationDenied: {
    title: "Location is off for Namepeg",
    message: "Allow location access in Settings to use your current position.",
  },
  locationFailed: "Your location couldn’t be found. Check that location services are on.",
} as const

export const nearYou = {
  title: "Near you",
  titleAt: "Near you · {{label}}",
  distance: "{{distanceM}} m away",
  here: "Right here",
  empty: {
    title: "No one near you",
    message: "When you’re back where you met someone, their name appears here.",
    action: "See everyone",
  },
} as const
