import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function AddListScreen() {
  return (
    <Screen>
      <StackHeader title="AddList" />
    </Screen>
  )
}
