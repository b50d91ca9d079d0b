import { useWindowDimensions } from "react-native"

const MIN_FULL_HEIGHT = 720

/** True on a small phone or with large text, where a card drops its decoration to fit its cues. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < MIN_FULL_HEIGHT
}
