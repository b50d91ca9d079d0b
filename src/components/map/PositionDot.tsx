import { View } from "react-native"

import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

export const POSITION_DOT_SIZE = 40

/** A dot with a halo, at the centre of its parent. Touches pass through it. */
export function PositionDot({ hue }: { hue: Hue }) {
  const { fill } = HUE_CLASSES[hue]
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View
        className={mergeClasses("absolute rounded-full opacity-25", fill)}
        style={{ width: POSITION_DOT_SIZE, height: POSITION_DOT_SIZE }}
      />
      <View
        className={mergeClasses("size-[19px] rounded-full border-[3px] border-on-fill", fill)}
      />
    </View>
  )
}
