import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { announceText } from "@/components/ui/announceText"
import { Button } from "@/components/ui/Button"
import { useToastClearance } from "@/components/ui/toast/toastClearance"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useServices"
import type { PersonEntry } from "@/lib/people/entries"
import { formatGotCaption } from "@/lib/quiz/labels"
import { useRecordStore } from "@/lib/records/store"
import type { QuizResult } from "@/lib/records/types"

import { CardBack } from "./CardBack"
import { CardFront } from "./CardFront"
import { FlipCard, type CardSide } from "./FlipCard"

type QuizCardProps = {
  entry: PersonEntry
  hasNextCard: boolean
  repeatsWhenMissed: boolean
  onReveal: () => void
  onAnswer: (result: QuizResult) => void
}

/** One showing of a card, with its buttons. The next card needs another `key`. */
export function QuizCard({
  entry,
  hasNextCard,
  repeatsWhenMissed,
  onReveal,
  onAnswer,
}: QuizCardProps) {
  const { t } = useTranslation()
  const handleFooterLayout = useToastClearance()
  const { haptics } = useServices()
  const now = useNow()
  const { person } = entry
  const stat = useRecordStore(records => records.quizStats.get(person.id))
  const [side, setSide] = useState<CardSide>("front")
  const [isRevealed, setIsRevealed] = useState(false)

  function flipCard() {
    haptics.play("tap")
    setSide(side === "front" ? "back" : "front")
    if (isRevealed) return
    setIsRevealed(true)
    announceText(person.name)
    onReveal()
  }

  function answerCard(result: QuizResult) {
    haptics.play(result === "got" ? "success" : "warning")
    onAnswer(result)
  }

  return (
    <View className="flex-1 justify-between gap-6">
      <View className="max-h-[640px] min-h-48 flex-1">
        {hasNextCard && (
          <View className="absolute inset-x-3.5 -bottom-2.5 h-16 rounded-sheet bg-card opacity-60" />
        )}
        <FlipCard
          side={side}
          front={<CardFront entry={entry} onPress={flipCard} />}
          back={<CardBack person={person} stat={stat} onPress={flipCard} />}
        />
      </View>
      <View className="min-h-[78px] flex-row gap-3 pb-4" onLayout={handleFooterLayout}>
        {isRevealed ? (
          <>
            <Button
              hue="orange"
              label={t("quiz.answer.missed")}
              caption={t(repeatsWhenMissed ? "quiz.answer.againAtEnd" : "quiz.answer.againInHour")}
              className="flex-1"
              onPress={() => answerCard("missed")}
            />
            <Button
              variant="raised"
              hue="green"
              label={t("quiz.answer.got")}
              caption={formatGotCaption(t, stat, now)}
              className="flex-1"
              onPress={() => answerCard("got")}
            />
          </>
        ) : (
          <Button
            variant="raised"
            label={t("quiz.showName")}
            className="flex-1"
            onPress={flipCard}
          />
        )}
      </View>
    </View>
  )
}
