import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"

export function SettingsScreen() {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  )
}
