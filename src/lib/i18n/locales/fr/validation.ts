export const validation = {
  nameRequired: "Le nom est obligatoire",
  labelRequired: "Le titre est obligatoire",
  tooLong: "{{count}} caractères au maximum",
  birthdayDayInvalid: "Ce jour n’existe pas dans ce mois",
  birthdayIncomplete: "Indiquez le jour et le mois",
}
