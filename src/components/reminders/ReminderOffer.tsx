export function ReminderOffer(_props: { personId: string }) {
  return null
}
