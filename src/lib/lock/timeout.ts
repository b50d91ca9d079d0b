import { MINUTE_MS } from "@/lib/time/durations"
import type { Clock } from "@/services/clock"

export const LOCK_TIMEOUT_MS = MINUTE_MS

/** Network time sync moves the wall clock by less than this. */
const CLOCK_DRIFT_TOLERANCE_MS = 2000

export type ClockReading = { wallMs: number; monotonicMs: number }

export function readClock(clock: Clock): ClockReading {
  return { wallMs: clock.getNow(), monotonicMs: clock.getMonotonicMs() }
}

/**
 * The monotonic clock may pause while the device sleeps, and the wall clock may be set back, so
 * either one can end the timeout. A wall clock that was set back ends it at once.
 */
export function hasTimedOut(start: ClockReading, end: ClockReading) {
  const wallElapsedMs = end.wallMs - start.wallMs
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs
  const isWallClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS
  return isWallClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
}
