import { useSyncExternalStore } from "react"

import { navigationRef } from "@/navigation/navigationRef"

import { useOverlayStore } from "../overlay/overlayStore"

/** False while the only open overlay is behind a later screen, as Capture is behind the camera. */
export function isOverlayVisible() {
  if (!navigationRef.isReady()) return false
  const routeKey = navigationRef.getRootState()?.routes.at(-1)?.key
  const { overlays } = useOverlayStore.getState()
  return overlays.some(overlay => overlay.routeKey === routeKey && !overlay.isClosing)
}

function subscribeToVisibility(onChange: () => void) {
  const unsubscribeFromOverlays = useOverlayStore.subscribe(onChange)
  const unsubscribeFromNavigation = navigationRef.addListener("state", onChange)
  return () => {
    unsubscribeFromOverlays()
    unsubscribeFromNavigation()
  }
}

export function useIsOverlayVisible() {
  return useSyncExternalStore(subscribeToVisibility, isOverlayVisible)
}
