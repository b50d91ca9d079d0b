export function useDueCount(): number {
  return 0
}
