export function CapturePictureFields() {
  return null
}
