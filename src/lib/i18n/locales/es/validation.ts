export const validation = {
  nameRequired: "El nombre es obligatorio",
  labelRequired: "El título es obligatorio",
  tooLong: "Usa {{count}} caracteres como máximo",
  birthdayDayInvalid: "Ese mes no tiene ese día",
  birthdayIncomplete: "Indica el día y el mes",
}
