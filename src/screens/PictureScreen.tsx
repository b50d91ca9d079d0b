import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function PictureScreen() {
  return (
    <Screen>
      <StackHeader title="Picture" />
    </Screen>
  )
}
