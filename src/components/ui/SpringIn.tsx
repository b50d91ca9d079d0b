import { useEffect, type ReactNode } from "react"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"

import { SPRING } from "@/lib/theme/motion"

const INITIAL_SCALE = 0.4

/** Scales `children` up to their size when it mounts. */
export function SpringIn({ children }: { children: ReactNode }) {
  const scale = useSharedValue(INITIAL_SCALE)
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => scale.set(withSpring(1, SPRING)), [scale])

  return <Animated.View style={style}>{children}</Animated.View>
}
