import { processNativeEvents } from "@/lib/launch/processNativeEvents"
import { loadEntitlement } from "@/lib/purchase/entitlement"
import { loadSettings } from "@/lib/settings/store"
import type { Services } from "@/services"
import type { NotificationAction } from "@/services/notifier"

import { applyNotificationAnswer } from "./applyNotificationAnswer"
import { openNotification } from "./openNotification"
import { syncNotifications } from "./syncNotifications"

/** Registers the work that the system can start with no UI mounted. */
export function registerBackgroundHandlers(services: Services) {
  services.notifier.onAction(action =>
    handleAction(services, action).catch((error: unknown) =>
      console.warn(`Failed to handle ${action.type} on ${action.notification.id}`, error)
    )
  )
  services.backgroundTasks
    .register(async () => {
      await prepareBackgroundWork(services)
      await syncNotifications(services)
    })
    .catch((error: unknown) => console.warn("Failed to register the background task", error))
}

async function prepareBackgroundWork(services: Services) {
  await Promise.all([loadSettings(services), loadEntitlement(services)])
  await processNativeEvents(services).catch((error: unknown) =>
    console.warn("Failed to read the native event queue", error)
  )
}

async function handleAction(services: Services, { type, notification }: NotificationAction) {
  if (type === "open") return openNotification(services, notification)
  const { id: notificationId, body } = notification
  if (body.personId === null) return

  const answer = { notificationId, personId: body.personId, result: type }
  const answeredAt = services.clock.getNow()
  // iOS also queues the answer natively. That copy goes first, as it has the true time of the tap.
  await prepareBackgroundWork(services)
  await applyNotificationAnswer(services, { ...answer, answeredAt })
  await syncNotifications(services)
}
