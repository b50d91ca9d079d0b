import type { Clock } from "@/services/clock"

import { Emitter } from "./Emitter"

const TICK_INTERVAL_MS = 30_000

/** Runs with `Date.now()`, which Jest's fake timers control, plus whatever it was advanced by. */
export class FakeClock implements Clock {
  private wallOffsetMs = 0
  private monotonicOffsetMs = 0
  private readonly changes = new Emitter()

  getNow() {
    return Date.now() + this.wallOffsetMs
  }

  getMonotonicMs() {
    return performance.now() + this.monotonicOffsetMs
  }

  subscribe(listener: () => void) {
    const timer = setInterval(listener, TICK_INTERVAL_MS)
    const unsubscribe = this.changes.subscribe(listener)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }

  /** Advances the wall and monotonic clocks. Timers do not fire. */
  advance(durationMs: number) {
    this.monotonicOffsetMs += durationMs
    this.setNow(this.getNow() + durationMs)
  }

  /** The user sets the clock. Monotonic time is unaffected. */
  setNow(now: number) {
    this.wallOffsetMs = now - Date.now()
    this.changes.emit()
  }
}
