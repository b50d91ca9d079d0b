import type { WatchChannel } from "@/services/watchChannel"
import type { FakeClock } from "@test/fakes/FakeClock"
import type { FakeNativeEventQueue } from "@test/fakes/FakeNativeEventQueue"

export class FakeWatchChannel implements WatchChannel {
  constructor(
    readonly clock: FakeClock,
    readonly nativeEvents: FakeNativeEventQueue
  ) {}
}
