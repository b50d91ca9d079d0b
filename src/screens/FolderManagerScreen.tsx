import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function FolderManagerScreen() {
  return (
    <Screen>
      <StackHeader title="FolderManager" />
    </Screen>
  )
}
