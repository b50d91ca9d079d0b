import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard"

import { BatchSummary } from "./BatchSummary"
import { CuesNeeded } from "./CuesNeeded"
import { NoCards } from "./NoCards"
import { QuizCard } from "./QuizCard"
import type { Quiz } from "./useQuizSession"

type QuizBodyProps = {
  quiz: Quiz
  /** Adds the overall progress to the states in which no card is being asked. */
  showsProgress?: boolean
  onDone: () => void
}

/** The card being asked, the summary of a finished batch, or an empty state. */
export function QuizBody({ quiz, showsProgress = false, onDone }: QuizBodyProps) {
  const { t } = useTranslation()
  const { pointerEvents, startGuard } = useDoubleTapGuard()
  const { session, pendingCards, entry } = quiz
  const card = pendingCards[0]
  const answerCount = session.answers.length
  const cardCount = answerCount + pendingCards.length

  if (quiz.unidentifiableIds.length > 0) {
    return (
      <CuesNeeded
        personIds={quiz.unidentifiableIds}
        onQuizAnyway={() => {
          startGuard()
          quiz.includeUnidentifiable()
        }}
      />
    )
  }

  if (cardCount === 0) {
    return <NoCards scope={session.scope} showsProgress={showsProgress} onStart={quiz.startScope} />
  }

  return (
    <View collapsable={false} className="flex-1" style={{ pointerEvents }}>
      {card && entry ? (
        <ScrollView
          className="flex-1"
          contentContainerClassName="grow gap-4 px-4"
          alwaysBounceVertical={false}
        >
          <View className="flex-row items-center gap-3">
            <ProgressBar
              label={t("quiz.positionLabel")}
              fraction={answerCount / cardCount}
              className="flex-1"
            />
            <Text variant="caption" className="font-semibold">
              {t("quiz.position", { current: answerCount + 1, total: cardCount })}
            </Text>
          </View>
          <QuizCard
            key={`${card.personId} ${card.isRepeat}`}
            entry={entry}
            hasNextCard={pendingCards.length > 1}
            repeatsWhenMissed={session.repeatsMissedCards && !card.isRepeat}
            onReveal={startGuard}
            onAnswer={result => {
              startGuard()
              void quiz.answerCard(result)
            }}
          />
        </ScrollView>
      ) : (
        <BatchSummary
          session={session}
          showsProgress={showsProgress}
          onStart={quiz.startScope}
          onContinue={() => {
            startGuard()
            quiz.continueSession()
          }}
          onDone={onDone}
        />
      )}
    </View>
  )
}
