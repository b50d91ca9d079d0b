/** @timezone America/Los_Angeles */
import { i18n } from "@/lib/i18n"

import { countCalendarDays, createDateFormat } from "./dateFormat"

const now = +new Date(2027, 0, 13, 10)
const format = createDateFormat({ t: i18n.t, language: "en", now, uses24HourClock: true })

test("a birthday does not move with the time zone", () => {
  expect(format.formatBirthday(3, 1)).toBe("1 March")
})

test.each([
  [new Date(2027, 0, 13, 9, 40), "9:40"],
  [new Date(2027, 0, 11), "Mon"],
  [new Date(2027, 0, 4), "4 Jan"],
  [new Date(2026, 11, 4), "4 Dec 2026"],
])("a row shows %s as %s", (date, expected) => {
  expect(format.formatRecentTime(+date)).toBe(expected)
})

test.each([
  [new Date(2027, 0, 13, 7, 46), "today, 7:46"],
  [new Date(2027, 0, 14, 7, 46), "tomorrow, 7:46"],
  [new Date(2027, 0, 15, 7, 46), "Friday, 7:46"],
])("a sentence shows %s as %s", (date, expected) => {
  expect(format.formatMidSentenceDayAndTime(+date)).toBe(expected)
})

test("times follow a 12-hour system clock", () => {
  const { formatTime } = createDateFormat({
    t: i18n.t,
    language: "en",
    now,
    uses24HourClock: false,
  })

  expect(formatTime(+new Date(2027, 0, 13, 18))).toBe("6:00 PM")
})

test("a 23-hour day counts as one day", () => {
  expect(countCalendarDays(+new Date(2027, 2, 14), +new Date(2027, 2, 15))).toBe(1)
})
