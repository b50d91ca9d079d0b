import { createClock } from "./clock"

beforeEach(() => jest.useFakeTimers())

test("ticks until unsubscribed", () => {
  const listener = jest.fn()
  const unsubscribe = createClock().subscribe(listener)
  jest.advanceTimersByTime(60_000)
  unsubscribe()
  jest.advanceTimersByTime(60_000)

  expect(listener).toHaveBeenCalledTimes(2)
})

test("monotonic time ignores a change of the system clock", () => {
  const clock = createClock()
  const monotonicMs = clock.getMonotonicMs()
  jest.setSystemTime(0)

  expect(clock.getMonotonicMs()).toBe(monotonicMs)
})
