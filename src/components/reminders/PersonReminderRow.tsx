export function PersonReminderRow(_props: { personId: string }) {
  return null
}
