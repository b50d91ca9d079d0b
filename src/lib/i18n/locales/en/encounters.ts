export const encounters = {
  metAgain: "Met again",
  recorded: "Met {{name}} again",
} as const
