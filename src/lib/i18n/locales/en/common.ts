export const common = {
  add: "Add",
  back: "Back",
  cancel: "Cancel",
  clearSearch: "Clear search",
  close: "Close",
  delete: "Delete",
  discard: "Discard",
  discardTitle: "Discard what you entered?",
  dismiss: "Dismiss",
  done: "Done",
  edit: "Edit",
  keepEditing: "Keep editing",
  loading: "Loading",
  notNow: "Not now",
  ok: "OK",
  openSettings: "Open Settings",
  remove: "Remove",
  retry: "Retry",
  save: "Save",
  saveFailed: "That couldn’t be saved. Check your free storage and try again.",
  search: "Search",
  undo: "Undo",
  noLocation: "No location",
  pinnedLocation: "Pinned location",
  personCount_one: "{{count}} person",
  personCount_other: "{{count}} people",
  namesAndOthers_one: "{{names}} and {{count}} other",
  namesAndOthers_other: "{{names}} and {{count}} others",
  badgeGreeting: "HELLO",
  badgeIntroduction: "my name is",
} as const

export const tabs = {
  People: "People",
  Quiz: "Quiz",
  FollowUps: "Follow-ups",
  Settings: "Settings",
  due_one: "{{count}} due",
  due_other: "{{count}} due",
  overdue_one: "{{count}} overdue",
  overdue_other: "{{count}} overdue",
} as const

export const dates = {
  today: "Today",
  yesterday: "Yesterday",
  tomorrow: "Tomorrow",
  thisWeek: "This week",
  midSentence: { today: "today", yesterday: "yesterday", tomorrow: "tomorrow" },
  /** Day.js format strings. */
  patterns: {
    dayMonth: "D MMM",
    dayMonthYear: "D MMM YYYY",
    monthYear: "MMMM YYYY",
    birthday: "D MMMM",
  },
} as const

export const failures = {
  crash: {
    title: "Something went wrong",
    message: "Your people are safe. Try again to carry on.",
  },
  database: {
    title: "Your notebook can’t be opened",
    message: "Nothing has been deleted. Check that this device has free storage, then try again.",
  },
  newerDatabase: {
    title: "Update Namepeg to continue",
    message: "Your notebook was saved by a newer version. Nothing has been changed or deleted.",
  },
} as const
