import dayjs from "dayjs"
import type { TFunction } from "i18next"

import type { QuizStat } from "@/lib/records/types"
import { countCalendarDays } from "@/lib/time/dateFormat"
import { DAY_MS } from "@/lib/time/durations"

import { getGotIntervalMs, isDue } from "./schedule"

const DAYS_PER_WEEK = 7

/** Always relative, because a date could spell a name such as May or June. */
export function formatMetLabel(t: TFunction, metAt: number, now: number) {
  const dayCount = countCalendarDays(metAt, now)
  if (dayCount <= 0) return t("quiz.met.today")
  if (dayCount === 1) return t("quiz.met.yesterday")
  if (dayCount < 2 * DAYS_PER_WEEK) return t("quiz.met.daysAgo", { count: dayCount })
  const monthCount = dayjs(now).diff(metAt, "month")
  if (monthCount < 2) return t("quiz.met.weeksAgo", { count: Math.floor(dayCount / DAYS_PER_WEEK) })
  if (monthCount < 12) return t("quiz.met.monthsAgo", { count: monthCount })
  return t("quiz.met.yearsAgo", { count: Math.floor(monthCount / 12) })
}

/** What "Got it" does to the schedule. */
export function formatGotCaption(t: TFunction, stat: QuizStat | undefined, now: number) {
  if (!isDue(stat, now)) return t("quiz.answer.scheduleUnchanged")
  return t("quiz.answer.againInDays", { count: getGotIntervalMs(stat) / DAY_MS })
}

export function formatStreakLabel(t: TFunction, stat: QuizStat | undefined) {
  if (!stat || stat.state === "new") return t("quiz.states.new")
  if (stat.streak === 0) return t("quiz.states.learning")
  return t(`quiz.streak.${stat.state}`, { count: stat.streak })
}
