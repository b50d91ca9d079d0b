export function FolderChip(_props: {
  folderIds: string[]
  onChange: (folderIds: string[]) => void
}) {
  return null
}
