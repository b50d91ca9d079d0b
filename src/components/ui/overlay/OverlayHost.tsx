import { useIsFocused } from "@react-navigation/native"
import { useEffect, type ReactNode } from "react"
import { View } from "react-native"

import { SurfaceContext } from "../surfaceContext"
import { closeOverlay, removeOverlay, useOverlayStore, type Overlay } from "./overlayStore"
import { OverlayContext } from "./useOverlay"

const EXIT_DURATION_MS = 250

/** Draws the overlays of one stack route above its screen. */
export function OverlayHost({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isFocused = useIsFocused()
  const overlays = useOverlayStore(state => state.overlays).filter(
    overlay => overlay.routeKey === routeKey
  )
  const topOverlay = overlays.filter(overlay => !overlay.isClosing).at(-1)

  useEffect(() => () => removeRouteOverlays(routeKey), [routeKey])

  return (
    <View className="flex-1">
      {/* Without `collapsable`, toggling `aria-hidden` would remount the native views below. */}
      <View aria-hidden={!!topOverlay} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlays.map(overlay => (
        <OverlayLayer
          key={overlay.id}
          overlay={overlay}
          isTop={overlay === topOverlay}
          isFocused={isFocused}
        />
      ))}
    </View>
  )
}

function removeRouteOverlays(routeKey: string) {
  for (const overlay of useOverlayStore.getState().overlays) {
    if (overlay.routeKey !== routeKey) continue
    closeOverlay(overlay.id)
    removeOverlay(overlay.id)
  }
}

type OverlayLayerProps = { overlay: Overlay; isTop: boolean; isFocused: boolean }

function OverlayLayer({
  overlay: { id, element, isClosing },
  isTop,
  isFocused,
}: OverlayLayerProps) {
  useEffect(() => {
    if (!isClosing) return
    const timer = setTimeout(() => removeOverlay(id), EXIT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [id, isClosing])

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: isClosing ? "none" : "auto" }}
    >
      <OverlayContext
        value={{ id, close: () => closeOverlay(id), isClosing, isActive: isTop && isFocused }}
      >
        <SurfaceContext value="card">{element}</SurfaceContext>
      </OverlayContext>
    </View>
  )
}
