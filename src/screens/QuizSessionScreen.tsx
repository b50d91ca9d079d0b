import { useTranslation } from "react-i18next"

import { ScopedQuiz } from "@/components/quiz/ScopedQuiz"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"
import { useRecordStore } from "@/lib/records/store"
import type { ScreenProps } from "@/navigation/routes"

export function QuizSessionScreen({ route, navigation }: ScreenProps<"QuizSession">) {
  const { t } = useTranslation()
  const isComplete = useRecordStore(records => records.isComplete)
  return (
    <Screen>
      {isComplete ? (
        <ScopedQuiz scope={route.params.scope} onDone={() => navigation.goBack()} />
      ) : (
        <>
          <StackHeader title={t("quiz.title")} />
          <LoadingState />
        </>
      )}
    </Screen>
  )
}
