export const backup = {
  title: "Back up",
  never: "Never",
  daysAgo_one: "{{count}} day ago",
  daysAgo_other: "{{count}} days ago",
  contents: { people: "People", pictures: "Photos and sketches", lastBackup: "Last backup" },
  intro: {
    title: "Keep a copy of everyone",
    message:
      "Your notebook lives only on this device. A backup is one file that brings it all back.",
  },
  empty: {
    title: "Nothing to back up yet",
    message: "Add someone first, or restore a backup you already have.",
  },
  notEncrypted:
    "The file isn’t encrypted. Anyone who has it can read it, so keep it somewhere private.",
  start: "Back up now",
  startAgain: "Back up again",
  progress: "Making your backup…",
  shared: {
    title: "Did the file reach a safe place?",
    message:
      "It protects you only if you saved or sent it. If you closed the share sheet instead, back up again.",
  },
  missingPictures_one: "{{count}} picture was missing from this device and isn’t in the file.",
  missingPictures_other: "{{count}} pictures were missing from this device and aren’t in the file.",
  failure: {
    title: "The backup couldn’t be made",
    message: "Your people are safe. Check that this device has free storage, then try again.",
  },
  suggestion: {
    newPeople_one: "{{count}} new person isn’t backed up.",
    newPeople_other: "{{count}} new people aren’t backed up.",
    oldChanges: "Your changes haven’t been backed up for a month.",
    dismiss: "Dismiss the backup suggestion",
  },
} as const

export const restore = {
  title: "Restore",
  intro: {
    title: "Bring your people back",
    message: "Choose a Namepeg backup file. You’ll see what’s in it before anything changes.",
  },
  chooseFile: "Choose a file",
  reading: "Checking the backup…",
  applying: "Restoring…",
  backupDate: "Backup from {{date}}, {{time}}",
  modeLabel: "How to restore",
  modes: { merge: "Merge", replace: "Replace" },
  explanations: {
    merge:
      "Merge adds the backup to what’s here. If someone is in both, the newer version stays. Your settings don’t change.",
    replace:
      "Replace removes everything in your notebook, then restores the backup and its settings. Your app lock, notification privacy and purchase stay as they are.",
  },
  changes: {
    added_one: "{{count}} person will be added",
    added_other: "{{count}} people will be added",
    updated_one: "{{count}} person will get the backup’s version",
    updated_other: "{{count}} people will get the backup’s version",
    unchanged_one: "{{count}} person keeps the same details",
    unchanged_other: "{{count}} people keep the same details",
    removed_one: "{{count}} person will be removed",
    removed_other: "{{count}} people will be removed",
  },
  confirmReplace: {
    title: "Replace your whole notebook?",
    foldersOnly:
      "Your folders are removed. Only what’s in the backup comes back. This can’t be undone.",
    message_one:
      "The {{count}} person here is removed, with their pictures, reminders and follow-ups, and so are your folders. Only what’s in the backup comes back. This can’t be undone.",
    message_other:
      "All {{count}} people here are removed, with their pictures, reminders and follow-ups, and so are your folders. Only what’s in the backup comes back. This can’t be undone.",
  },
  done: {
    title: "Backup restored",
    message_one: "Your notebook now has {{count}} person.",
    message_other: "Your notebook now has {{count}} people.",
    showPeople: "See your people",
  },
  defaultFollowUpLabel: "Follow up",
  nothingChanged: "Nothing in your notebook has changed.",
  unreadable: "This backup can't be read",
  newerVersion: {
    title: "This backup needs a newer app",
    message: "It was made by a newer version of Namepeg. Update the app, then try again.",
  },
  failure: {
    title: "The backup couldn’t be restored",
    message: "Check that this device has free storage, then try again.",
  },
  /** `path` is a position in the file, such as people[2].name. */
  faults: {
    empty: "The file is empty.",
    truncated: "The file stops part-way. It may not have finished copying or downloading.",
    syntax: "The file is damaged, or it isn’t JSON text in UTF-8.",
    notBackup: "The file isn’t a Namepeg backup.",
    missingValue: "{{path}} is missing.",
    invalidValue: "{{path}} has a value that isn’t allowed.",
    invalidTime: "{{path}} isn’t a time like 2027-01-13T10:00:00Z.",
    invalidImage: "The picture at {{path}} is damaged.",
    tooLong: "{{path}} is longer than {{limit, number}} characters.",
    duplicate: "{{path}} repeats an earlier entry.",
    brokenReference: "{{path}} points to something that isn’t in the file.",
    tooManyEntries: "{{path}} has more than {{limit, number}} entries, which is the limit.",
    imageTooLarge: "A picture is larger than {{limit}} MB, which is the limit.",
    entryTooLarge: "An entry is larger than {{limit}} MB, which is the limit.",
    textTooLarge: "The text in the file is larger than {{limit}} MB, which is the limit.",
    tooDeep: "The file is nested more than {{limit}} levels deep, which is the limit.",
  },
} as const

export const pdf = {
  export: "Export PDF",
  noPeople: "Add someone first. The PDF lists everyone you’ve met.",
  emptyFolder: "Add someone to this folder first.",
  layouts: {
    grid: { label: "Faces and names", description: "A grid, for a class or a team" },
    list: { label: "List", description: "With hooks, places, dates and notes" },
  },
  progress: "Making your PDF…",
  failure: {
    title: "The PDF couldn’t be made",
    message:
      "Check that this device has free storage. If you have a lot of people, try one folder at a time.",
  },
  title: "People I’ve met",
  subtitle_one: "{{count}} person · {{date}}",
  subtitle_other: "{{count}} people · {{date}}",
  pageLabel: "Page {{page}} of {{pageCount}}",
  columns: { name: "Name", hook: "Memory hook", place: "Place", date: "Date", note: "Note" },
} as const
