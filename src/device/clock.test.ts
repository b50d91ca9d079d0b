import { createClock } from "./clock"

let mockElapsedMs = 5000

jest.mock("../../modules/monotonic-clock", () => ({
  __esModule: true,
  default: { getElapsedMs: () => mockElapsedMs },
}))

beforeEach(() => jest.useFakeTimers())

test("ticks until unsubscribed", () => {
  const listener = jest.fn()
  const unsubscribe = createClock().subscribe(listener)
  jest.advanceTimersByTime(60_000)
  unsubscribe()
  jest.advanceTimersByTime(60_000)

  expect(listener).toHaveBeenCalledTimes(2)
})

test("monotonic time includes a sleep that performance.now() misses", () => {
  const clock = createClock()
  const startMs = clock.getMonotonicMs()
  mockElapsedMs += 3_600_000

  expect(clock.getMonotonicMs() - startMs).toBe(3_600_000)
})
