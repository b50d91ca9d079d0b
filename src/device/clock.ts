import type { Clock } from "@/services/clock"

const TICK_INTERVAL_MS = 30_000

export function createClock(): Clock {
  return {
    getNow: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    subscribe(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS)
      return () => clearInterval(timer)
    },
  }
}
