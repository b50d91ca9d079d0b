export function PersonFollowUpRows(_props: { personId: string }) {
  return null
}
