import Toast from "react-native-toast-message"

import { i18n } from "@/lib/i18n"

import { announceText } from "../announceText"
import { isOverlayVisible } from "./visibleOverlay"

export type ToastContent = {
  message: string
  isError?: boolean
  onUndo?: () => Promise<unknown>
}

export type ScheduledToast = ToastContent & { expiresAt: number }

const CONFIRMATION_DURATION_MS = 2500
export const UNDO_DURATION_MS = 7000

/** Replaces the current toast. */
export function showToast(content: ToastContent) {
  const durationMs = content.onUndo || content.isError ? UNDO_DURATION_MS : CONFIRMATION_DURATION_MS
  announceText(content.message)
  // At the bottom it would cover a sheet's buttons.
  positionToast(
    { ...content, expiresAt: Date.now() + durationMs },
    isOverlayVisible() ? "top" : "bottom"
  )
}

/** Shows `toast` at `position` until its `expiresAt`, so that moving it does not extend an Undo. */
export function positionToast(toast: ScheduledToast, position: "top" | "bottom") {
  const visibilityTime = Math.max(1, toast.expiresAt - Date.now())
  Toast.show({ type: "info", props: toast, position, visibilityTime })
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
