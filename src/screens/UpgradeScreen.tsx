import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function UpgradeScreen() {
  return (
    <Screen>
      <StackHeader title="Upgrade" />
    </Screen>
  )
}
