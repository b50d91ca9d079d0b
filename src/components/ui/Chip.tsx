import { Pressable, View } from "react-native"

import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon, type IconComponent } from "./Icon"
import { Text } from "./Text"

type ChipProps = {
  label: string
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  /** Shows only `icon`. Screen readers keep the label. */
  isLabelHidden?: boolean
  icon?: IconComponent
  trailingIcon?: IconComponent
  /** Grey without one. */
  hue?: Hue
  /** Makes the chip a checkbox, filled while selected. */
  isSelected?: boolean
  /** Without it the chip is a static tag. */
  onPress?: () => void
  /** Applies to the pill. */
  className?: string
}

export function Chip({
  label,
  accessibilityLabel = label,
  isLabelHidden,
  icon,
  trailingIcon,
  hue,
  isSelected,
  onPress,
  className,
}: ChipProps) {
  const restingColor = hue ? (`${hue}-label` as const) : "foreground"
  const iconColor = isSelected ? "on-fill" : restingColor

  const pill = (
    <View
      className={mergeClasses(
        "min-h-9 shrink flex-row items-center gap-1.5 rounded-full px-3 py-1",
        isLabelHidden && "min-w-11 justify-center",
        hue ? HUE_CLASSES[hue].surface : "bg-muted",
        isSelected && HUE_CLASSES[hue ?? "blue"].fill,
        className
      )}
    >
      {icon && <Icon icon={icon} color={iconColor} size={isLabelHidden ? 18 : 15} />}
      {!isLabelHidden && (
        <Text
          className={mergeClasses(
            "shrink text-[14px] font-semibold leading-[18px]",
            hue && HUE_CLASSES[hue].label,
            isSelected && "text-on-fill"
          )}
          numberOfLines={1}
        >
          {label}
        </Text>
      )}
      {trailingIcon && <Icon icon={trailingIcon} color={iconColor} size={15} />}
    </View>
  )

  if (!onPress) return pill
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      className="min-h-11 max-w-full shrink justify-center active:opacity-60"
      onPress={() => void onPress()}
    >
      {pill}
    </Pressable>
  )
}
