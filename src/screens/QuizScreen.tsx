import { useTranslation } from "react-i18next"

import { QuizTab } from "@/components/quiz/QuizTab"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"
import { useRecordStore } from "@/lib/records/store"

export function QuizScreen() {
  const { t } = useTranslation()
  const isComplete = useRecordStore(records => records.isComplete)
  return (
    <Screen>
      {isComplete ? (
        <QuizTab />
      ) : (
        <>
          <TabHeader title={t("quiz.title")} />
          <LoadingState />
        </>
      )}
    </Screen>
  )
}
