import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { Text } from "@/components/ui/Text"
import { reportFailure } from "@/components/ui/toast/showToast"
import { formatInterval, PRESET_OFFSETS_MIN, sortOffsets } from "@/lib/reminders/intervals"

import { CustomIntervalSheet } from "./CustomIntervalSheet"

type IntervalChipsProps = {
  offsetsMin: number[]
  onChange: (offsetMin: number, isSelected: boolean) => Promise<unknown>
}

/** The presets, the chosen custom intervals, and a button that adds another. */
export function IntervalChips({ offsetsMin, onChange }: IntervalChipsProps) {
  const { t } = useTranslation()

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
        <Pressable
          role="button"
          aria-label={t("reminders.custom.title")}
          className="min-h-11 w-11 justify-center active:opacity-60"
          onPress={openCustomInterval}
        >
          <View className="h-9 items-center justify-center rounded-full bg-muted">
            <Icon icon={Plus} size={18} />
          </View>
        </Pressable>
      </View>
    </View>
  )
}
