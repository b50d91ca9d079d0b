import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function NearYouScreen() {
  return (
    <Screen>
      <StackHeader title="NearYou" />
    </Screen>
  )
}
