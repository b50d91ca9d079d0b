import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"

export function FollowUpsScreen() {
  return (
    <Screen>
      <TabHeader title="FollowUps" />
    </Screen>
  )
}
