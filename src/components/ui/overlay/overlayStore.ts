import type { ReactNode } from "react"
import { Keyboard } from "react-native"
import { create } from "zustand"

import { navigationRef } from "@/navigation/navigationRef"

type OverlayOptions = {
  /** Opening the overlay closes any other that has the same key. */
  exclusiveKey?: string
  onClose?: () => void
}

export type Overlay = OverlayOptions & {
  id: number
  /** The stack route that it covers. A screen pushed later hides it and keeps its state. */
  routeKey: string | undefined
  element: ReactNode
  isClosing: boolean
  hasUnsavedChanges?: boolean
}

let lastOverlayId = 0

/**
 * Sheets and dialogs are ordinary views, not native modals, so that the lock gate covers them.
 * The last one is on top.
 */
export const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }))

/** Shows a `Sheet` or `Dialog` over the current screen. `element` is not rendered again with new props. */
export function openOverlay(element: ReactNode, options: OverlayOptions = {}) {
  const routeKey = navigationRef.getRootState()?.routes.at(-1)?.key
  for (const { id, exclusiveKey } of useOverlayStore.getState().overlays) {
    if (exclusiveKey && exclusiveKey === options.exclusiveKey) closeOverlay(id)
  }
  Keyboard.dismiss()
  const overlay = { ...options, id: ++lastOverlayId, routeKey, element, isClosing: false }
  useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }))
}

/** Starts the exit animation. The host removes the overlay afterwards. */
export function closeOverlay(id: number) {
  const { overlays } = useOverlayStore.getState()
  const target = overlays.find(overlay => overlay.id === id && !overlay.isClosing)
  if (!target) return
  Keyboard.dismiss()
  useOverlayStore.setState({
    overlays: overlays.map(overlay =>
      overlay === target ? { ...overlay, isClosing: true } : overlay
    ),
  })
  target.onClose?.()
}

export function setHasUnsavedChanges(id: number, hasUnsavedChanges: boolean) {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.map(overlay =>
      overlay.id === id ? { ...overlay, hasUnsavedChanges } : overlay
    ),
  }))
}

export function hasUnsavedOverlay() {
  const { overlays } = useOverlayStore.getState()
  return overlays.some(overlay => overlay.hasUnsavedChanges && !overlay.isClosing)
}

export function closeAllOverlays() {
  for (const { id } of useOverlayStore.getState().overlays) closeOverlay(id)
}

export function removeOverlay(id: number) {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.filter(overlay => overlay.id !== id),
  }))
}
