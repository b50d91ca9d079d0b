import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Text } from "./Text"

type NameBadgeProps = {
  hue?: Hue
  className?: string
  /** Applies to the writing area. */
  contentClassName?: string
  children?: ReactNode
}

/** The "HELLO my name is" badge. */
export function NameBadge({ hue = "blue", className, contentClassName, children }: NameBadgeProps) {
  const { t } = useTranslation()
  return (
    <View className={mergeClasses("rounded-[22px] p-2", HUE_CLASSES[hue].fill, className)}>
      <View aria-hidden className="items-center pb-2">
        <Text
          className="text-[21px] font-extrabold leading-[25px] tracking-[1.5px] text-on-fill"
          maxFontSizeMultiplier={1}
        >
          {t("common.badgeGreeting")}
        </Text>
        <Text
          className="text-[13px] font-semibold leading-[15px] text-on-fill"
          maxFontSizeMultiplier={1}
        >
          {t("common.badgeIntroduction")}
        </Text>
      </View>
      <View className={mergeClasses("rounded-[15px] bg-card", contentClassName)}>{children}</View>
    </View>
  )
}
