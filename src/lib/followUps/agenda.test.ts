import { indexRecords } from "@/lib/records/RecordReader"
import { buildPerson } from "@dev/samples/buildPerson"
import { setTimeZone } from "@test/setup/setTimeZone"

import { buildAgenda } from "./agenda"

describe.each(["America/Los_Angeles", "Asia/Tokyo"])("birthdays in %s", timeZone => {
  beforeEach(() => setTimeZone(timeZone))

  test.each([
    { now: "2027-01-13T23:30", month: 1, day: 13, expected: [0] },
    { now: "2027-01-13T00:30", month: 1, day: 12, expected: [] },
    { now: "2027-01-13T10:00", month: 2, day: 12, expected: [30] },
    { now: "2027-01-13T10:00", month: 2, day: 13, expected: [] },
    { now: "2026-12-25T10:00", month: 1, day: 2, expected: [8] },
    { now: "2027-02-20T10:00", month: 2, day: 29, expected: [8] },
    { now: "2028-02-20T10:00", month: 2, day: 29, expected: [9] },
    { now: "2027-02-20T10:00", month: 3, day: 1, expected: [9] },
  ])(
    "at $now, day $day of month $month has daysAhead $expected",
    ({ now, month, day, expected }) => {
      const person = buildPerson({
        id: "teo",
        name: "Teo",
        metAt: 0,
        birthdayMonth: month,
        birthdayDay: day,
      })

      const items = buildAgenda([], indexRecords("people", [person]), new Date(now).getTime())

      expect(
        items.flatMap(item => (item.type === "birthday" ? item.birthday.daysAhead : []))
      ).toEqual(expected)
    }
  )
})
