import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PersonRow } from "@/components/people/PersonRow"
import { Button } from "@/components/ui/Button"
import { CardSegment } from "@/components/ui/CardSegment"
import { ScreenFooter } from "@/components/ui/ScreenFooter"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { useNow } from "@/hooks/useNow"
import { useOpenPerson } from "@/hooks/useOpenPerson"
import { selectEntry } from "@/lib/people/entries"
import type { QuizScope } from "@/lib/quiz/scope"
import {
  BATCH_SIZE,
  listMissedIds,
  partitionRemainingIds,
  type QuizSession,
} from "@/lib/quiz/session"
import { useRecordStore } from "@/lib/records/store"

import { NextDueTime } from "./NextDueTime"
import { StateCounts } from "./StateCounts"
import { ScoreRing } from "./ScoreRing"

type BatchSummaryProps = {
  session: QuizSession
  showsProgress: boolean
  onStart: (scope: QuizScope) => void
  onContinue: () => void
  onDone: () => void
}

function getTitleKey(gotCount: number, total: number) {
  if (gotCount === total) return "quiz.summary.allRecalled"
  return gotCount === 0 ? "quiz.summary.noneRecalled" : "quiz.summary.someRecalled"
}

/** Names only the people of the finished batch, so that it reveals no later card. */
export function BatchSummary({
  session,
  showsProgress,
  onStart,
  onContinue,
  onDone,
}: BatchSummaryProps) {
  const { t } = useTranslation()
  const records = useRecordStore()
  const now = useNow()
  const openPerson = useOpenPerson()
  const missedIds = listMissedIds(session)
  const missedEntries = missedIds.flatMap(personId => selectEntry(records, personId) ?? [])
  const total = session.batchIds.length
  const gotCount = total - missedIds.length
  const { upcomingIds, unidentifiableIds } = partitionRemainingIds(session, records, now)
  const upcomingCount = upcomingIds.length
  const remainingCount = upcomingCount + unidentifiableIds.size

  return (
    <>
      <ScreenScrollView>
        <View className="grow items-center justify-center gap-1.5 py-3">
          <ScoreRing gotCount={gotCount} total={total} />
          <Text role="heading" variant="heading" className="mt-3 text-center">
            {t(getTitleKey(gotCount, total))}
          </Text>
          {remainingCount > 0 ? (
            <Text className="text-center text-muted-foreground">
              {t("quiz.summary.remaining", { count: remainingCount })}
            </Text>
          ) : (
            <NextDueTime />
          )}
        </View>
        {missedEntries.length > 0 && (
          <View>
            <SectionHeading title={t("quiz.summary.missed")} />
            {missedEntries.map((entry, index) => (
              <CardSegment
                key={entry.person.id}
                isFirst={index === 0}
                isLast={index === missedEntries.length - 1}
              >
                <PersonRow entry={entry} onPress={openPerson} />
              </CardSegment>
            ))}
          </View>
        )}
        {missedIds.length > 0 && upcomingCount === 0 && total > 1 && (
          <Button
            isCompact
            label={t("quiz.summary.practiseMissed")}
            onPress={() => onStart({ type: "people", personIds: missedIds })}
          />
        )}
        {showsProgress && <StateCounts title={t("quiz.progress.title")} />}
      </ScreenScrollView>
      <ScreenFooter className="pb-4">
        {remainingCount > 0 ? (
          <Button
            variant="raised"
            label={
              upcomingCount > 0
                ? t("quiz.summary.nextBatch", { count: Math.min(upcomingCount, BATCH_SIZE) })
                : t("quiz.summary.continue")
            }
            onPress={onContinue}
          />
        ) : (
          <Button variant="raised" label={t("common.done")} onPress={onDone} />
        )}
      </ScreenFooter>
    </>
  )
}
