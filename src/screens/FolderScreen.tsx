import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function FolderScreen() {
  return (
    <Screen>
      <StackHeader title="Folder" />
    </Screen>
  )
}
