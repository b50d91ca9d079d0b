import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"

export function QuizScreen() {
  return (
    <Screen>
      <TabHeader title="Quiz" />
    </Screen>
  )
}
