import { processNativeEvents } from "@/lib/launch/processNativeEvents"
import type { Snapshot } from "@/lib/watch/messages"

import type { TestServices } from "./createTestServices"

/** Queues each message as native code does, and applies the queue. A string is sent unchanged. */
export async function receiveFromWatch(services: TestServices, ...messages: unknown[]) {
  for (const message of messages) {
    const payload = typeof message === "string" ? message : JSON.stringify(message)
    services.watchChannel.receiveMessage(payload)
  }
  await processNativeEvents(services)
}

export function getPublishedSnapshot({ watchChannel }: TestServices): Snapshot | null {
  return JSON.parse(watchChannel.latestSnapshotJson ?? "null")
}
