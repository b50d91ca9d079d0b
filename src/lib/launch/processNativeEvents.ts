import pLimit from "p-limit"

import { applyNotificationActionEvent } from "@/lib/reminders/applyNotificationActionEvent"
import { MINUTE_MS } from "@/lib/time/durations"
import { applyWatchMessageEvent } from "@/lib/watch/applyWatchMessageEvent"
import type { Services } from "@/services"
import type { NativeEvent } from "@/services/nativeEventQueue"

import { requestRoute } from "./routeRequests"

const enqueue = pLimit(1)

async function applyCaptureIntentEvent({ clock }: Services, event: NativeEvent) {
  // An older intent belongs to a launch that the user abandoned.
  if (clock.getNow() - event.createdAt < MINUTE_MS) requestRoute({ type: "capture" })
}

const EVENT_HANDLERS = {
  notificationAction: applyNotificationActionEvent,
  watchMessage: applyWatchMessageEvent,
  captureIntent: applyCaptureIntentEvent,
}

/** Applies and removes queued events. One that fails stays queued and does not block the others. */
export function processNativeEvents(services: Services) {
  return enqueue(async () => {
    for (const event of await services.nativeEvents.list()) {
      try {
        await EVENT_HANDLERS[event.type](services, event)
        await services.nativeEvents.remove(event.id)
      } catch (error) {
        console.warn(`Failed to apply native event ${event.id} of type ${event.type}`, error)
      }
    }
  })
}
