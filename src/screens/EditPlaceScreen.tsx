import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function EditPlaceScreen() {
  return (
    <Screen>
      <StackHeader title="EditPlace" />
    </Screen>
  )
}
