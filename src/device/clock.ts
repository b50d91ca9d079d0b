import type { Clock } from "@/services/clock"

import monotonicClock from "../../modules/monotonic-clock"

const TICK_INTERVAL_MS = 30_000

export function createClock(): Clock {
  return {
    getNow: () => Date.now(),
    // `performance.now()` pauses while the device sleeps.
    getMonotonicMs: () => monotonicClock.getElapsedMs(),
    subscribe(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS)
      return () => clearInterval(timer)
    },
  }
}
