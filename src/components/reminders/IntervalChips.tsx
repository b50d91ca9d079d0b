import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { Text } from "@/components/ui/Text"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout"
import { formatInterval, PRESET_OFFSETS_MIN, sortOffsets } from "@/lib/reminders/intervals"

import { CustomIntervalSheet } from "./CustomIntervalSheet"

type IntervalChipsProps = {
  offsetsMin: number[]
  onChange: (offsetMin: number, isSelected: boolean) => Promise<unknown>
}

/** The presets, the chosen custom intervals, and a button that adds another. */
export function IntervalChips({ offsetsMin, onChange }: IntervalChipsProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrowLayout()

  function openCustomInterval() {
    openOverlay(
      <CustomIntervalSheet onAdd={offsetMin => reportFailure(onChange(offsetMin, true))} />,
      { exclusiveKey: "customInterval" }
    )
  }

  return (
    <View role="group" aria-label={t("reminders.remindAfter")}>
      <Text aria-hidden variant="caption" className="px-1 pb-0.5 font-semibold">
        {t("reminders.remindAfter")}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {sortOffsets([...PRESET_OFFSETS_MIN, ...offsetsMin]).map(offsetMin => {
          const isSelected = offsetsMin.includes(offsetMin)
          return (
            <Chip
              key={offsetMin}
              label={formatInterval(t, offsetMin)}
              isSelected={isSelected}
              onPress={() => reportFailure(onChange(offsetMin, !isSelected))}
            />
          )
        })}
        {/* In a narrow window it wraps to a line of its own, which has room for the label. */}
        <Chip
          icon={Plus}
          label={t("reminders.custom.title")}
          isLabelHidden={!isNarrow}
          onPress={openCustomInterval}
        />
      </View>
    </View>
  )
}
