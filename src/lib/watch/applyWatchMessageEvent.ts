import { labelPendingPlaces } from "@/lib/places/labelPendingPlaces"
import { writeRecords } from "@/lib/records/access"
import type { Services } from "@/services"
import type { NativeEvent } from "@/services/nativeEventQueue"

import { storeInvalidMessage } from "./invalidMessages"
import { parseCaptureMessage, type Capture } from "./messages"
import { publishSnapshot } from "./publishSnapshot"
import { storeCapture } from "./storeCapture"

/**
 * The settings and the entitlement must be loaded: their defaults would ignore the app lock.
 * Rejects when a write fails, so that the event stays queued and is applied again.
 */
export async function applyWatchMessageEvent(services: Services, event: NativeEvent) {
  let capture: Capture
  try {
    capture = parseCaptureMessage(event.payload)
  } catch (error) {
    const message = { payload: event.payload, reason: String(error), receivedAt: event.createdAt }
    return writeRecords(services, writer => storeInvalidMessage(writer, message))
  }

  await storeCapture(services, capture)
  // Also for a duplicate: it shows that the watch has not received the acknowledgement.
  await publishSnapshot(services)
  // Not awaited, because the first screen waits for queued events.
  if (capture.location) labelPendingPlaces(services).catch(console.warn)
}
