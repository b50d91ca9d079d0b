export function BackupSuggestion() {
  return null
}
