export const encounters = {
  metAgain: "Met again",
  recorded: "Met {{name}} again",
  title: "Meetings",
  firstMeeting: "First met",
  remove: "Remove this meeting",
  removeTitle: "Remove this meeting?",
  replacePictures: {
    title: "Replace the picture of {{name}}?",
    confirm: "Use the new one",
    cancel: "Keep the old one",
  },
} as const
