import { useEffect } from "react"

import { useNotificationSync } from "@/hooks/useNotificationSync"
import { useOnForeground } from "@/hooks/useOnForeground"
import { useOrphanImageCleanup } from "@/hooks/useOrphanImageCleanup"
import { usePurchaseSync } from "@/hooks/usePurchaseSync"
import { useServices } from "@/hooks/useServices"
import { useWatchSync } from "@/hooks/useWatchSync"
import { localizeFollowUps } from "@/lib/followUps/actions"
import { applyLanguage } from "@/lib/i18n"
import { processNativeEvents } from "@/lib/launch/processNativeEvents"
import { labelPendingPlaces } from "@/lib/places/labelPendingPlaces"
import { useSettingsStore } from "@/lib/settings/store"

/** Work that continues for as long as the app is open. Mount it once every record is loaded. */
export function BackgroundWork() {
  const services = useServices()

  useNotificationSync()
  usePurchaseSync()
  useWatchSync()
  useOrphanImageCleanup()

  useOnForeground(() => processNativeEvents(services))
  useEffect(
    () =>
      services.nativeEvents.subscribe(() => void processNativeEvents(services).catch(console.warn)),
    [services]
  )

  useOnForeground(() => labelPendingPlaces(services))
  useEffect(
    () => services.network.subscribe(() => void labelPendingPlaces(services).catch(console.warn)),
    [services]
  )

  useOnForeground(() => localizeFollowUps(services))

  // Android keeps the process alive when the system language changes.
  useOnForeground(() =>
    applyLanguage(useSettingsStore.getState().language, services.host.getLanguageCodes())
  )

  return null
}
