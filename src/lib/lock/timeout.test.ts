import fc from "fast-check"

import { hasTimedOut, LOCK_TIMEOUT_MS } from "./timeout"

const START = { wallMs: Date.UTC(2027, 0, 13), monotonicMs: 5000 }

function hasTimedOutAfter(wallElapsedMs: number, monotonicElapsedMs: number) {
  return hasTimedOut(START, {
    wallMs: START.wallMs + wallElapsedMs,
    monotonicMs: START.monotonicMs + monotonicElapsedMs,
  })
}

test.each([
  ["just under the timeout", 59_999, 59_999, false],
  ["exactly the timeout", 60_000, 60_000, true],
  ["a monotonic clock that paused in sleep", 3_600_000, 4000, true],
  ["a wall clock set back to before the start", -3_600_000, 4000, true],
  ["a wall clock set back by part of the absence", 5000, 30_000, true],
  ["a network time correction of 1 s", 9000, 10_000, false],
])("%s", (_description, wallElapsedMs, monotonicElapsedMs, expected) => {
  expect(hasTimedOutAfter(wallElapsedMs, monotonicElapsedMs)).toBe(expected)
})

test("no wall clock setting avoids a timeout that the monotonic clock measured", () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: LOCK_TIMEOUT_MS }), (wallMs, monotonicMs) => {
      expect(hasTimedOutAfter(wallMs, monotonicMs)).toBe(true)
    }),
    { seed: 1 }
  )
})
