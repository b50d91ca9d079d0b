import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function SketchScreen() {
  return (
    <Screen>
      <StackHeader title="Sketch" />
    </Screen>
  )
}
