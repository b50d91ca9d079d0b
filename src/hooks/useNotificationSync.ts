import { debounce } from "es-toolkit/function/debounce"
import { useEffect } from "react"

import { i18n } from "@/lib/i18n"
import { useRecordStore } from "@/lib/records/store"
import { openInitialNotification } from "@/lib/reminders/openNotification"
import {
  refreshNotificationPermission,
  useNotificationPermissionStore,
} from "@/lib/reminders/permission"
import { syncNotifications } from "@/lib/reminders/syncNotifications"
import { useSettingsStore } from "@/lib/settings/store"

import { useOnForeground } from "./useOnForeground"
import { useServices } from "./useServices"

/** Lets the screen show a change before the plan is computed. */
const SYNC_DELAY_MS = 50

/** Keeps the system's notifications current while the app is open. */
export function useNotificationSync() {
  const services = useServices()

  useOnForeground(() =>
    Promise.all([refreshNotificationPermission(services), syncNotifications(services)])
  )

  useEffect(() => {
    const requestSync = debounce(() => {
      syncNotifications(services).catch((error: unknown) =>
        console.warn("Failed to sync notifications", error)
      )
    }, SYNC_DELAY_MS)

    const unsubscribers = [useRecordStore, useSettingsStore, useNotificationPermissionStore].map(
      store => store.subscribe(requestSync)
    )
    i18n.on("languageChanged", requestSync)
    return () => {
      requestSync.cancel()
      unsubscribers.forEach(unsubscribe => unsubscribe())
      i18n.off("languageChanged", requestSync)
    }
  }, [services])

  useEffect(() => {
    openInitialNotification(services).catch((error: unknown) =>
      console.warn("Failed to open the initial notification", error)
    )
  }, [services])
}
