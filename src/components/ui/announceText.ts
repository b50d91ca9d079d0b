import { AccessibilityInfo } from "react-native"

import { useLockStore } from "@/lib/lock/store"

/** Has the screen reader speak `text`, unless the app is locked: `text` may contain a name. */
export function announceText(text: string) {
  if (!useLockStore.getState().isLocked) AccessibilityInfo.announceForAccessibility(text)
}
