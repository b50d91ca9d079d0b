import type { Notifier } from "@/services/notifier"
import type { FakeClock } from "@test/fakes/FakeClock"
import type { FakeNativeEventQueue } from "@test/fakes/FakeNativeEventQueue"

export class FakeNotifier implements Notifier {
  constructor(
    readonly clock: FakeClock,
    readonly nativeEvents: FakeNativeEventQueue
  ) {}
}
