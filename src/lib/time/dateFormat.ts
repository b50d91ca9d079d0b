import dayjs from "dayjs"
import "dayjs/locale/de"
import "dayjs/locale/es"
import "dayjs/locale/fr"
import type { TFunction } from "i18next"

import { DAY_MS } from "./durations"

/** A leap year, so that 29 February exists. */
const BIRTHDAY_REFERENCE_YEAR = 2000

type DateFormatOptions = { t: TFunction; language: string; now: number; uses24HourClock: boolean }

/** Calendar days from `from` to `to` in local time. Negative when `to` is earlier. */
export function countCalendarDays(from: number, to: number) {
  // Rounding absorbs the 23- and 25-hour days of a clock change.
  return Math.round((+dayjs(to).startOf("day") - +dayjs(from).startOf("day")) / DAY_MS)
}

export function createDateFormat({ t, language, now, uses24HourClock }: DateFormatOptions) {
  const formatTimestamp = (timestamp: number, pattern: string) =>
    dayjs(timestamp).locale(language).format(pattern)

  /** "9:40" */
  const formatTime = (timestamp: number) =>
    formatTimestamp(timestamp, uses24HourClock ? "H:mm" : "h:mm A")

  /** "4 Jan 2026" */
  const formatFullDate = (timestamp: number) =>
    formatTimestamp(timestamp, t("dates.patterns.dayMonthYear"))

  /** "4 Jan", with the year when it is not the current one. */
  const formatDate = (timestamp: number) =>
    dayjs(timestamp).isSame(now, "year")
      ? formatTimestamp(timestamp, t("dates.patterns.dayMonth"))
      : formatFullDate(timestamp)

  /** "Today", "Yesterday", "Tomorrow", a weekday in the coming week, or the date. */
  function formatDay(timestamp: number, keyPrefix: "dates" | "dates.midSentence" = "dates") {
    const dayCount = countCalendarDays(now, timestamp)
    if (dayCount === 0) return t(`${keyPrefix}.today`)
    if (dayCount === -1) return t(`${keyPrefix}.yesterday`)
    if (dayCount === 1) return t(`${keyPrefix}.tomorrow`)
    return dayCount > 1 && dayCount < 7 ? formatTimestamp(timestamp, "dddd") : formatDate(timestamp)
  }

  return {
    formatTime,
    formatFullDate,
    formatDate,
    formatDay,
    /** "Today, 9:40" */
    formatDayAndTime: (timestamp: number) => `${formatDay(timestamp)}, ${formatTime(timestamp)}`,
    /** "today, 9:40" */
    formatMidSentenceDayAndTime: (timestamp: number) =>
      `${formatDay(timestamp, "dates.midSentence")}, ${formatTime(timestamp)}`,
    /** A past time in a list row: "9:40" today, "Mon" in the last week, otherwise the date. */
    formatRecentTime(timestamp: number) {
      const daysAgo = countCalendarDays(timestamp, now)
      if (daysAgo === 0) return formatTime(timestamp)
      return daysAgo > 0 && daysAgo < 7 ? formatTimestamp(timestamp, "ddd") : formatDate(timestamp)
    },
    /** "January 2026" */
    formatMonthAndYear: (timestamp: number) =>
      formatTimestamp(timestamp, t("dates.patterns.monthYear")),
    /** "February" for `month` 2. */
    formatMonth: (month: number) =>
      formatTimestamp(+new Date(BIRTHDAY_REFERENCE_YEAR, month - 1), "MMMM"),
    /** "29 February" */
    formatBirthday: (month: number, day: number) =>
      formatTimestamp(
        +new Date(BIRTHDAY_REFERENCE_YEAR, month - 1, day),
        t("dates.patterns.birthday")
      ),
  }
}

export type DateFormat = ReturnType<typeof createDateFormat>
