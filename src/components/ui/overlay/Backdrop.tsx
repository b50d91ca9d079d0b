import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"

import { useBackButton } from "@/hooks/useBackButton"

import { useOverlay } from "./useOverlay"

const FADE_DURATION_MS = 160

/** Fades in with `children` over the screen. A tap on it, or the back button, calls `onDismiss`. */
export function Backdrop({ onDismiss, children }: { onDismiss: () => void; children?: ReactNode }) {
  const { t } = useTranslation()
  const { isClosing, isActive } = useOverlay()
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useBackButton(isActive, onDismiss)
  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: FADE_DURATION_MS }))
  }, [isClosing, opacity])

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t("common.close")}
        className="absolute inset-0 bg-scrim/50"
        onPress={() => void onDismiss()}
      />
      {children}
    </Animated.View>
  )
}
