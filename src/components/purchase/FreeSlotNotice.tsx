export function FreeSlotNotice() {
  return null
}
