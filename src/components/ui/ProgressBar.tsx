import { View } from "react-native"

import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

type ProgressBarProps = {
  label: string
  /** From 0 to 1. */
  fraction: number
  hue?: Hue
  /** Applies to the track. */
  className?: string
}

export function ProgressBar({ label, fraction, hue = "blue", className }: ProgressBarProps) {
  const percentage = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={mergeClasses("h-2 overflow-hidden rounded-full bg-muted", className)}
    >
      <View
        className={mergeClasses("h-full rounded-full", HUE_CLASSES[hue].fill)}
        style={{ width: `${percentage}%` }}
      />
    </View>
  )
}
