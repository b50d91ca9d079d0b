export function useOverdueCount(): number {
  return 0
}
