import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function PhotoRoundScreen() {
  return (
    <Screen>
      <StackHeader title="PhotoRound" />
    </Screen>
  )
}
