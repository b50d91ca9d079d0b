import { Keyboard } from "react-native"
import Toast from "react-native-toast-message"

import { announceText } from "../announceText"
import { i18n } from "@/lib/i18n"

import { selectIsOverlayOpen, useOverlayStore } from "../overlay/overlayStore"

export type ToastContent = {
  message: string
  isError?: boolean
  onUndo?: () => Promise<unknown>
}

const CONFIRMATION_DURATION_MS = 2500
export const UNDO_DURATION_MS = 7000

/** Replaces the current toast. */
export function showToast(content: ToastContent) {
  const isOverlayOpen = selectIsOverlayOpen(useOverlayStore.getState())
  announceText(content.message)
  Toast.show({
    type: "info",
    props: content,
    // At the bottom it would cover a sheet's buttons, or be behind Android's keyboard.
    position: isOverlayOpen || Keyboard.isVisible() ? "top" : "bottom",
    visibilityTime: content.onUndo || content.isError ? UNDO_DURATION_MS : CONFIRMATION_DURATION_MS,
  })
}

export function hideToast() {
  Toast.hide()
}

/** Resolves to whether `write` succeeded, and tells the user when it did not. */
export async function reportFailure(write: Promise<unknown>) {
  try {
    await write
    return true
  } catch (error) {
    console.warn("Write failed", error)
    showToast({ message: i18n.t("common.saveFailed"), isError: true })
    return false
  }
}
