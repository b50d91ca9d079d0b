import { useEffect } from "react"

import { useServices } from "@/hooks/useServices"
import { useSettingsStore } from "@/lib/settings/store"

function logFailure(error: unknown) {
  console.warn("Failed to change the screen protection", error)
}

/** Hides the app's content in the app switcher while the lock is on. */
export function useScreenProtection() {
  const { screenProtector } = useServices()
  const lockEnabled = useSettingsStore(settings => settings.lockEnabled)

  useEffect(() => {
    if (!lockEnabled) return
    screenProtector.enable().catch(logFailure)
    return () => void screenProtector.disable().catch(logFailure)
  }, [lockEnabled, screenProtector])
}
