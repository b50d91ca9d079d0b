import { useIsFocused } from "@react-navigation/native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"

import { NotificationsDeniedBanner } from "@/components/reminders/NotificationsDeniedBanner"
import { Chip } from "@/components/ui/Chip"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { TabHeader } from "@/components/ui/TabHeader"
import { useOnForeground } from "@/hooks/useOnForeground"
import { useServices } from "@/hooks/useServices"
import { DUE_SCOPE, selectDueIds } from "@/lib/quiz/scope"
import { useRecordStore } from "@/lib/records/store"

import { QuizBody } from "./QuizBody"
import { ScopeSheet } from "./ScopeSheet"
import { UndoAnswerButton } from "./UndoAnswerButton"
import { useQuizSession, type Quiz } from "./useQuizSession"
import { useScopeLabel } from "./useScopeLabel"

/** In a shorter window the banner crowds the cues, so it leaves after the first answer. */
const MIN_HEIGHT_FOR_BANNER_AND_CARD = 640

/** On return to the tab or the app, due cards replace the summary of a quiz that has ended. */
function useDueCardsOnReturn({ session, pendingCards, startScope }: Quiz) {
  const { clock } = useServices()
  const isFocused = useIsFocused()

  function startDueCards() {
    if (pendingCards.length > 0 || session.queuedIds.length > 0) return
    if (selectDueIds(useRecordStore.getState(), clock.getNow()).length > 0) startScope(DUE_SCOPE)
  }

  const handleFocus = useEffectEvent(startDueCards)
  useEffect(() => {
    if (isFocused) handleFocus()
  }, [isFocused])
  useOnForeground(startDueCards)
}

export function QuizTab() {
  const { t } = useTranslation()
  const quiz = useQuizSession(DUE_SCOPE)
  const scopeLabel = useScopeLabel(quiz)
  const hasPeople = useRecordStore(records => records.people.size > 0)
  const hasRoomForBanner =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_BANNER_AND_CARD ||
    !quiz.entry ||
    quiz.session.answers.length === 0

  useDueCardsOnReturn(quiz)

  function openScopeSheet() {
    openOverlay(
      <ScopeSheet
        selectedScope={quiz.session.scope}
        hiddenName={quiz.entry?.person.name}
        onSelect={quiz.startScope}
      />,
      { exclusiveKey: "quizScope" }
    )
  }

  return (
    <>
      <TabHeader title={t("quiz.title")}>
        <UndoAnswerButton quiz={quiz} />
        {hasPeople && (
          <Chip
            label={scopeLabel}
            accessibilityLabel={t("quiz.scope.change", { label: scopeLabel })}
            trailingIcon={ChevronDown}
            className="max-w-40 bg-card"
            onPress={openScopeSheet}
          />
        )}
      </TabHeader>
      {hasRoomForBanner && <NotificationsDeniedBanner className="px-4 pb-3" />}
      <QuizBody quiz={quiz} showsProgress onDone={() => quiz.startScope(DUE_SCOPE)} />
    </>
  )
}
