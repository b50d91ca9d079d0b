import dayjs from "dayjs"

import type { FollowUp } from "@/lib/records/types"
import { countCalendarDays, type DateFormat } from "@/lib/time/dateFormat"
import { HOUR_MS } from "@/lib/time/durations"

export type DueTime = Pick<FollowUp, "dueAt" | "hasTime">

const DEFAULT_HOUR = 9

/** Added to 09:00 in any zone from UTC−10 to UTC+13, it gives a UTC time on the same date. */
const UTC_DATE_SHIFT_MS = 4.5 * HOUR_MS

/** 09:00 on the day of `timestamp`. */
export function getDefaultDueAt(timestamp: number) {
  return +dayjs(timestamp).hour(DEFAULT_HOUR).startOf("hour")
}

/**
 * Moves a follow-up without a time, saved as 09:00 in another time zone, to 09:00 local time on the
 * same date. Returns `dueAt` if either time has passed, so that it notifies exactly once.
 */
export function getLocalDueAt({ dueAt, hasTime }: DueTime, now: number) {
  if (hasTime || dueAt <= now || dueAt === getDefaultDueAt(dueAt)) return dueAt
  const date = new Date(dueAt + UTC_DATE_SHIFT_MS)
  const localDueAt = +new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    DEFAULT_HOUR
  )
  return localDueAt > now ? localDueAt : dueAt
}

/** The local time of day of `dueAt`, `dayCount` calendar days after the day of `origin`. */
export function moveToDay(dueAt: number, origin: number, dayCount: number) {
  const time = dayjs(dueAt)
  return +dayjs(origin)
    .add(dayCount, "day")
    .hour(time.hour())
    .minute(time.minute())
    .startOf("minute")
}

/** Sets a follow-up without a time to 09:00, which one saved in another time zone may not be at. */
export function normalizeDueTime({ dueAt, hasTime }: DueTime): DueTime {
  return { dueAt: hasTime ? dueAt : getDefaultDueAt(dueAt), hasTime }
}

export function getSnoozedDueAt(dueAt: number, now: number) {
  return moveToDay(dueAt, Math.max(dueAt, now), 1)
}

/** The time that the picker starts at: the next full hour when 09:00 has passed today. */
export function suggestDueAt(dueAt: number, now: number) {
  if (dueAt > now || countCalendarDays(now, dueAt) !== 0) return dueAt
  const nextHour = +dayjs(now).add(1, "hour").startOf("hour")
  return Math.min(nextHour, +dayjs(now).endOf("day").startOf("minute"))
}

export function findDueError({ dueAt, hasTime }: DueTime, now: number) {
  if (dueAt > now) return null
  return !hasTime && countCalendarDays(now, dueAt) === 0 ? "timeRequired" : "past"
}

/** A follow-up without a time is overdue only after its day has ended. */
export function isOverdue({ dueAt, hasTime }: DueTime, now: number) {
  return dueAt <= now && (hasTime || countCalendarDays(now, dueAt) < 0)
}

/** "Friday" or "Friday, 18:00". */
export function formatDueTime({ dueAt, hasTime }: DueTime, dateFormat: DateFormat) {
  return hasTime ? dateFormat.formatDayAndTime(dueAt) : dateFormat.formatDay(dueAt)
}
