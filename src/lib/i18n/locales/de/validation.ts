export const validation = {
  nameRequired: "Der Name fehlt",
  labelRequired: "Der Titel fehlt",
  tooLong: "Höchstens {{count}} Zeichen",
  birthdayDayInvalid: "Diesen Tag gibt es in dem Monat nicht",
  birthdayIncomplete: "Gib Tag und Monat an",
}
