export const validation = {
  nameRequired: "Name is required",
  labelRequired: "Label is required",
  tooLong: "Use at most {{count}} characters",
  birthdayDayInvalid: "That month has no such day",
  birthdayIncomplete: "A birthday needs both a day and a month",
} as const
