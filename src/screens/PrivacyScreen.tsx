import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function PrivacyScreen() {
  return (
    <Screen>
      <StackHeader title="Privacy" />
    </Screen>
  )
}
