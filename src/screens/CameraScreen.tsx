import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function CameraScreen() {
  return (
    <Screen>
      <StackHeader title="Camera" />
    </Screen>
  )
}
