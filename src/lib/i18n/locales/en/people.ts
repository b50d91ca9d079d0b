export const people = {
  searchPlaceholder: "Name, place or any detail",
  similarNames: "Similar names",
  moreBySearch: "Search to find {{hiddenCount}} more",
  empty: {
    title: "Meet someone?\nTap to add them.",
    message: "A name is all it takes. No account, and your notes stay on this device.",
    restore: "Restore a backup",
  },
  noResults: {
    title: "No one matches",
    message: "Try a place, a job or a word from your hook.",
    add: "Add “{{name}}”",
  },
  delete: {
    title_one: "Delete {{name}}?",
    title_other: "Delete {{count}} people?",
    message: "Their notes, pictures, reminders and follow-ups go too.",
    done_one: "Deleted {{name}}",
    done_other: "Deleted {{count}} people",
  },
} as const

export const person = {
  actions: "More actions for {{name}}",
  added: "Added {{date}}",
  changed: "Changed {{date}}",
  quizMe: "Quiz me",
  addNote: "Add a note",
  missing: "This person is no longer in your notebook",
} as const

export const fields = {
  name: "Name",
  hook: "Memory hook",
  hookPlaceholder: "What will help you remember?",
  place: "Place",
  placePlaceholder: "Where did you meet?",
  note: "Note",
  notePlaceholder: "What you talked about",
  pronunciation: "Pronunciation",
  pronunciationPlaceholder: "How it sounds, like shiv-AWN",
  company: "Company",
  companyPlaceholder: "Where they work",
  role: "Role",
  rolePlaceholder: "What they do",
  meetingContext: "How you met",
  meetingContextPlaceholder: "Who introduced you",
  birthday: "Birthday",
  birthdayDay: "Birthday day",
  birthdayMonth: "Birthday month",
  noBirthday: "No birthday",
  day: "Day",
  month: "Month",
  metDate: "Date met",
  metTime: "Time met",
} as const

export const capture = {
  title: "Add someone",
  addByVoice: "Add by voice",
  locating: "Locating…",
  more: "More",
  less: "Less",
  saveAndAddNext: "Save & add next",
  saved: "Saved {{name}}",
  draft: {
    named: "Not saved yet: {{name}}",
    unnamed: "You have an unsaved draft",
    resume: "Resume",
    discard: "Discard draft",
  },
  namesakes: {
    title_one: "You already know {{count}} person named {{name}}. Save anyway?",
    title_other: "You already know {{count}} people named {{name}}. Save anyway?",
    save: "Save anyway",
    view: "View",
  },
} as const
