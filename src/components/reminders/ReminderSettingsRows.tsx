export function ReminderSettingsRows() {
  return null
}
