import pLimit from "p-limit"
import { createStore } from "zustand"

import { readRemainingSlots } from "@/lib/purchase/freeLimit"
import { readRecords } from "@/lib/records/access"
import { useSettingsStore } from "@/lib/settings/store"
import type { Services } from "@/services"

import { listAcks } from "./acks"
import { listRecentPeople } from "./listRecentPeople"
import { PROTOCOL_VERSION, type Snapshot } from "./messages"

/** Below the 100 KB of Wear's `MessageClient` and the 64 KB of a `WCSession` message. */
export const MAX_SNAPSHOT_BYTES = 60_000

const enqueue = pLimit(1)

const sequenceStore = createStore<{ launchId: string | null; sequence: number }>(() => ({
  launchId: null,
  sequence: 0,
}))

function advanceSequence({ host }: Services) {
  const { launchId, sequence } = sequenceStore.getState()
  const next = { launchId: launchId ?? host.createUuid(), sequence: sequence + 1 }
  sequenceStore.setState(next)
  return next
}

/** One read covers the count, the list and the acknowledgements, so that they agree. */
function buildSnapshot(services: Services) {
  return readRecords(services, async (reader): Promise<Snapshot> => {
    const { lockEnabled, shareWithWatchWhenLocked, language } = useSettingsStore.getState()
    const isListHidden = lockEnabled && !shareWithWatchWhenLocked
    const remainingSlots = await readRemainingSlots(reader)
    return {
      version: PROTOCOL_VERSION,
      type: "snapshot",
      ...advanceSequence(services),
      freeSlots: Number.isFinite(remainingSlots) ? remainingSlots : null,
      language: language === "system" ? null : language,
      isListHidden,
      acks: await listAcks(reader),
      people: isListHidden ? [] : await listRecentPeople(reader),
    }
  })
}

function countJsonBytes(value: unknown) {
  return new TextEncoder().encode(JSON.stringify(value)).length
}

/** Drops the least recently met people until the JSON has at most `MAX_SNAPSHOT_BYTES`. */
function encodeSnapshot(snapshot: Snapshot) {
  const people = [...snapshot.people]
  let byteCount = countJsonBytes(snapshot)
  while (byteCount > MAX_SNAPSHOT_BYTES && people.length > 0) {
    byteCount -= countJsonBytes(people.pop())
  }
  return JSON.stringify({ ...snapshot, people })
}

/** Sends the watch the current state. The settings and the entitlement must be loaded. */
export function publishSnapshot(services: Services) {
  return enqueue(async () => {
    await services.watchChannel.publishSnapshot(encodeSnapshot(await buildSnapshot(services)))
  })
}
