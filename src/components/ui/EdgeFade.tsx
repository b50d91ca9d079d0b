import { useId } from "react"
import { View } from "react-native"
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg"

import { useThemeColors } from "@/hooks/useThemeColors"

/** Fades the content that scrolls under the top edge of its parent into the canvas. */
export function EdgeFade() {
  const { background } = useThemeColors()
  const gradientId = useId()
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 -top-5 h-5">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="1" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
