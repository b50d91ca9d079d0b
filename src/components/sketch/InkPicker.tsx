import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { INKS, type Ink } from "@/lib/sketch/drawing"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { useInkColors } from "./useInkColors"

export function InkPicker({ value, onChange }: { value: Ink; onChange: (ink: Ink) => void }) {
  const { t } = useTranslation()
  const inkColors = useInkColors()
  return (
    <View
      role="radiogroup"
      aria-label={t("sketch.ink")}
      className="flex-row justify-evenly rounded-card bg-card py-2"
    >
      {INKS.map(ink => (
        <Pressable
          key={ink}
          role="radio"
          aria-label={t(`sketch.inks.${ink}`)}
          aria-checked={ink === value}
          className={mergeClasses(
            "size-11 rounded-full border-[2.5px] p-[3px] active:opacity-60",
            ink === value ? "border-foreground" : "border-transparent"
          )}
          onPress={() => onChange(ink)}
        >
          <View
            className="flex-1 rounded-full border border-on-fill/40"
            style={{ backgroundColor: inkColors[ink] }}
          />
        </Pressable>
      ))}
    </View>
  )
}
