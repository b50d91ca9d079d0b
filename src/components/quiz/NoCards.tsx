import Brain from "lucide-react-native/icons/brain"
import Check from "lucide-react-native/icons/check"
import Plus from "lucide-react-native/icons/plus"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { openCapture } from "@/components/capture/openCapture"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Icon } from "@/components/ui/Icon"
import { NameBadge } from "@/components/ui/NameBadge"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { Text } from "@/components/ui/Text"
import type { QuizScope } from "@/lib/quiz/scope"
import { useRecordStore } from "@/lib/records/store"

import { MostMissedList } from "./MostMissedList"
import { NextDueTime } from "./NextDueTime"
import { StateCounts } from "./StateCounts"

type NoCardsProps = {
  scope: QuizScope
  showsProgress: boolean
  onStart: (scope: QuizScope) => void
}

/** The states of a session without cards: no people at all, none in the scope, or none due. */
export function NoCards({ scope, showsProgress, onStart }: NoCardsProps) {
  const { t } = useTranslation()
  const hasPeople = useRecordStore(records => records.people.size > 0)

  if (!hasPeople) {
    return (
      <EmptyState
        icon={Brain}
        title={t("quiz.noPeople.title")}
        message={t("quiz.noPeople.message")}
      >
        <Button variant="raised" icon={Plus} label={t("capture.title")} onPress={openCapture} />
      </EmptyState>
    )
  }

  const practiseAllButton = (
    <Button
      variant="raised"
      label={t("quiz.nothingDue.action")}
      className="w-full max-w-80"
      onPress={() => onStart({ type: "all" })}
    />
  )

  if (scope.type !== "due") {
    return (
      <EmptyState
        icon={Users}
        hue="purple"
        title={t("quiz.emptyScope.title")}
        message={t("quiz.emptyScope.message")}
      >
        {practiseAllButton}
      </EmptyState>
    )
  }

  return (
    <ScreenScrollView>
      <View className="grow items-center justify-center gap-4 py-3">
        <NameBadge
          hue="green"
          className="w-44 -rotate-3"
          contentClassName="h-14 items-center justify-center"
        >
          <Icon icon={Check} color="green-label" size={34} strokeWidth={2.6} />
        </NameBadge>
        <View className="mt-1 gap-1">
          <Text role="heading" variant="heading" className="text-center">
            {t("quiz.nothingDue.title")}
          </Text>
          <NextDueTime />
        </View>
        {practiseAllButton}
      </View>
      {showsProgress && <StateCounts title={t("quiz.progress.title")} />}
      {showsProgress && <MostMissedList onStart={onStart} />}
    </ScreenScrollView>
  )
}
