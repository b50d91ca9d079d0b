import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics"

import type { Haptics } from "@/services/haptics"

const FEEDBACK_PLAYERS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
}

export function createHaptics(): Haptics {
  return { play: feedback => void FEEDBACK_PLAYERS[feedback]().catch(console.warn) }
}
