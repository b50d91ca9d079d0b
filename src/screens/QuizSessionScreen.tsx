import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"

export function QuizSessionScreen() {
  return (
    <Screen>
      <StackHeader title="QuizSession" />
    </Screen>
  )
}
