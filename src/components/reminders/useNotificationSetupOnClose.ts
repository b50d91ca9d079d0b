import { useEffect } from "react"

import { useOverlayStore } from "@/components/ui/overlay/overlayStore"
import { useOverlay } from "@/components/ui/overlay/useOverlay"

import { openNotificationSetup } from "./NotificationSetup"
import { useNotificationStatus } from "./useNotificationStatus"

/** Opens the unanswered notification setup when the calling sheet closes and none replaces it. */
export function useNotificationSetupOnClose(isEnabled: boolean) {
  const { isClosing } = useOverlay()
  const needsSetup = useNotificationStatus() === "needsSetup"

  useEffect(() => {
    if (!isEnabled || !isClosing || !needsSetup) return
    const { overlays } = useOverlayStore.getState()
    if (overlays.every(overlay => overlay.isClosing)) openNotificationSetup()
  }, [isEnabled, isClosing, needsSetup])
}
