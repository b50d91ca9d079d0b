import type { WatchChannel } from "@/services/watchChannel"

import type { FakeClock } from "./FakeClock"
import type { FakeNativeEventQueue } from "./FakeNativeEventQueue"
import { FakeWatch } from "./FakeWatch"

/** The native module, the radio link and a paired watch. */
export class FakeWatchChannel implements WatchChannel {
  readonly watch: FakeWatch
  isInRange = true
  latestSnapshotJson: string | null = null

  constructor(
    private readonly clock: FakeClock,
    private readonly nativeEvents: FakeNativeEventQueue
  ) {
    this.watch = new FakeWatch(clock, messageJson => {
      if (this.isInRange) this.receiveMessage(messageJson)
      return this.isInRange
    })
  }

  async publishSnapshot(snapshotJson: string) {
    this.latestSnapshotJson = snapshotJson
    if (this.isInRange) this.watch.receiveSnapshot(snapshotJson)
  }

  setInRange(isInRange: boolean) {
    this.isInRange = isInRange
    if (!isInRange) return
    this.watch.sendOutbox()
    if (this.latestSnapshotJson) this.watch.receiveSnapshot(this.latestSnapshotJson)
  }

  /** What native code does with a message from the watch. */
  receiveMessage(payload: string) {
    const id = `watchMessage:${crypto.randomUUID()}`
    this.nativeEvents.append({ id, type: "watchMessage", createdAt: this.clock.getNow(), payload })
  }
}
