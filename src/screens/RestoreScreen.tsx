import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function RestoreScreen() {
  return (
    <Screen>
      <StackHeader title="Restore" />
    </Screen>
  )
}
