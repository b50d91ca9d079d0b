import { setTimeZone } from "@test/setup/setTimeZone"

import { getLocalDueAt, getSnoozedDueAt, isOverdue, suggestDueAt } from "./dueTimes"

const toTimestamp = (localTime: string) => new Date(localTime).getTime()

describe.each(["America/New_York", "Australia/Sydney"])("in %s", timeZone => {
  beforeEach(() => setTimeZone(timeZone))

  test.each([
    ["2027-01-03T18:30", "2027-01-13T10:00", "2027-01-14T18:30"],
    ["2027-01-13T09:00", "2027-01-13T23:59", "2027-01-14T09:00"],
    ["2027-01-31T09:00", "2027-01-13T10:00", "2027-02-01T09:00"],
    ["2027-03-13T09:00", "2027-03-13T10:00", "2027-03-14T09:00"],
    ["2027-04-03T09:00", "2027-04-03T10:00", "2027-04-04T09:00"],
  ])("snoozing %s at %s gives %s", (dueAt, now, expected) => {
    expect(getSnoozedDueAt(toTimestamp(dueAt), toTimestamp(now))).toBe(toTimestamp(expected))
  })

  test.each([
    { hasTime: true, now: "2027-01-13T08:59", expected: false },
    { hasTime: true, now: "2027-01-13T09:01", expected: true },
    { hasTime: false, now: "2027-01-13T23:59", expected: false },
    { hasTime: false, now: "2027-01-14T00:00", expected: true },
  ])("due on the 13th at 09:00 with hasTime $hasTime, isOverdue at $now is $expected", row => {
    const dueTime = { dueAt: toTimestamp("2027-01-13T09:00"), hasTime: row.hasTime }
    expect(isOverdue(dueTime, toTimestamp(row.now))).toBe(row.expected)
  })

  test("the suggested time stays on the chosen day late in the evening", () => {
    const suggestion = suggestDueAt(
      toTimestamp("2027-01-13T09:00"),
      toTimestamp("2027-01-13T23:20")
    )
    expect(suggestion).toBe(toTimestamp("2027-01-13T23:59"))
  })
})

describe("after a change of time zone", () => {
  const TIME_ZONES = [
    "Pacific/Honolulu",
    "America/Los_Angeles",
    "Europe/London",
    "Asia/Kolkata",
    "Pacific/Auckland",
  ]

  function getDueAtIn(timeZone: string) {
    setTimeZone(timeZone)
    return toTimestamp("2027-01-20T09:00")
  }

  test.each(TIME_ZONES.flatMap(from => TIME_ZONES.map(to => [from, to])))(
    "a follow-up without a time from %s is at 09:00 on its date in %s",
    (from, to) => {
      const dueAt = getDueAtIn(from)
      const expected = getDueAtIn(to)

      expect(getLocalDueAt({ dueAt, hasTime: false }, 0)).toBe(expected)
    }
  )

  test("a follow-up with a time keeps its moment", () => {
    const dueAt = getDueAtIn("America/New_York")
    setTimeZone("Europe/London")

    expect(getLocalDueAt({ dueAt, hasTime: true }, 0)).toBe(dueAt)
  })

  test("a follow-up does not move into the past, where it would never notify", () => {
    const dueAt = getDueAtIn("America/New_York")
    const now = getDueAtIn("Europe/London")

    expect(getLocalDueAt({ dueAt, hasTime: false }, now)).toBe(dueAt)
  })

  test("a follow-up that has notified does not move into the future", () => {
    const dueAt = getDueAtIn("Europe/London")
    setTimeZone("America/New_York")

    expect(getLocalDueAt({ dueAt, hasTime: false }, dueAt)).toBe(dueAt)
  })
})
