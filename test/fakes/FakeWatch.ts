import { createStore } from "zustand/vanilla"

import { MINUTE_MS } from "@/lib/time/durations"
import { PROTOCOL_VERSION, type Capture, type Snapshot } from "@/lib/watch/messages"
import type { Clock } from "@/services/clock"
import type { Position } from "@/services/locationProvider"

type OutboxItem = { capture: Capture; state: "queued" | "sent" | "acked" }

/** What a watch keeps on disk. */
export type WatchState = { outbox: OutboxItem[]; snapshot: Snapshot | null }

const LOCATION_TIMEOUT_MS = MINUTE_MS

/** Unacknowledged captures that the snapshot does not count yet. */
export function listWaitingItems({ outbox, snapshot }: WatchState) {
  const storedIds = [...(snapshot?.acks ?? []), ...(snapshot?.people ?? [])].map(({ id }) => id)
  return outbox.filter(item => item.state !== "acked" && !storedIds.includes(item.capture.id))
}

export function countWatchSlots(state: WatchState) {
  return Math.max(0, (state.snapshot?.freeSlots ?? Infinity) - listWaitingItems(state).length)
}

/** A watch app that follows the rules of wear/src/main/java/app/namepeg/wear/core. */
export class FakeWatch {
  readonly store

  /** `sendMessage` returns whether the transport accepted the message. */
  constructor(
    private readonly clock: Clock,
    private readonly sendMessage: (messageJson: string) => boolean,
    storedState: WatchState = { outbox: [], snapshot: null }
  ) {
    this.store = createStore<WatchState>(() => storedState)
  }

  get state() {
    return this.store.getState()
  }

  /** Returns the new person's id. */
  addPerson(name: string, location?: Position) {
    const now = this.clock.getNow()
    const capture = { id: crypto.randomUUID(), name, metAt: now, updatedAt: now, location }
    this.store.setState({ outbox: [...this.state.outbox, { capture, state: "queued" }] })
    this.sendOutbox()
    return capture.id
  }

  /** A fix arrives after the save. */
  attachLocation(location: Position) {
    this.updateItems(item => {
      if (item.capture.location || !this.isRecent(item)) return item
      const updatedAt = Math.max(this.clock.getNow(), item.capture.updatedAt + 1)
      return { capture: { ...item.capture, location, updatedAt }, state: "queued" }
    })
    this.sendOutbox()
  }

  sendOutbox() {
    this.updateItems(item => {
      if (item.state === "acked") return item
      const message = { version: PROTOCOL_VERSION, type: "capture", person: item.capture }
      return this.sendMessage(JSON.stringify(message)) ? { ...item, state: "sent" } : item
    })
  }

  receiveSnapshot(snapshotJson: string) {
    const snapshot: Snapshot = JSON.parse(snapshotJson)
    const previous = this.state.snapshot
    if (previous?.launchId === snapshot.launchId && previous.sequence > snapshot.sequence) return

    const outbox = this.state.outbox.map((item): OutboxItem => {
      const ack = snapshot.acks.find(({ id }) => id === item.capture.id)
      return ack && ack.updatedAt >= item.capture.updatedAt ? { ...item, state: "acked" } : item
    })
    this.store.setState({
      snapshot,
      outbox: outbox.filter(item => item.state !== "acked" || this.isRecent(item)),
    })
  }

  private isRecent(item: OutboxItem) {
    return this.clock.getNow() - item.capture.metAt <= LOCATION_TIMEOUT_MS
  }

  private updateItems(transform: (item: OutboxItem) => OutboxItem) {
    this.store.setState({ outbox: this.state.outbox.map(transform) })
  }
}
