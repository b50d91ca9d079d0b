import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function PlaceScreen() {
  return (
    <Screen>
      <StackHeader title="Place" />
    </Screen>
  )
}
