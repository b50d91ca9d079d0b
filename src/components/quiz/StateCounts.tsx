import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SectionHeading } from "@/components/ui/SectionHeading"
import { useContrastingBackground } from "@/components/ui/surfaceContext"
import { Text } from "@/components/ui/Text"
import { countByState } from "@/lib/quiz/progress"
import { useRecordStore } from "@/lib/records/store"
import { mergeClasses } from "@/lib/theme/mergeClasses"

const STATES = [
  { state: "known", fillClass: "bg-green-fill" },
  { state: "learning", fillClass: "bg-orange-fill" },
  { state: "new", fillClass: "bg-blue-fill" },
] as const

/** How many people are known, being learned and new. It shows no names. */
export function StateCounts({ title }: { title?: string }) {
  const { t } = useTranslation()
  const counts = countByState(useRecordStore())
  const backgroundClass = useContrastingBackground()

  return (
    <View>
      {!!title && <SectionHeading title={title} />}
      <View className={mergeClasses("gap-3 rounded-card p-4", backgroundClass)}>
        <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
          {STATES.filter(({ state }) => counts[state] > 0).map(({ state, fillClass }) => (
            <View key={state} className={fillClass} style={{ flexGrow: counts[state] }} />
          ))}
        </View>
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          {STATES.map(({ state, fillClass }) => (
            <View
              key={state}
              accessible
              role="group"
              aria-label={t("quiz.progress.stateCount", {
                state: t(`quiz.states.${state}`),
                personCount: counts[state],
              })}
              className="grow"
            >
              <Text variant="heading">{counts[state]}</Text>
              <View className="flex-row items-center gap-1.5">
                <View className={mergeClasses("size-2 rounded-full", fillClass)} />
                <Text variant="caption">{t(`quiz.states.${state}`)}</Text>
              </View>
            </View>
          ))}
        </View>
      </View>
    </View>
  )
}
