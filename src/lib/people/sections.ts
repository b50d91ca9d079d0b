import dayjs from "dayjs"

import type { PersonEntry } from "./entries"

export type PeopleSection = { title: string | null; entries: PersonEntry[] }

type Period = { type: "today" | "yesterday" | "thisWeek" | "month"; startsAt: number }

function getPeriod(metAt: number, now: number): Period {
  const today = dayjs(now).startOf("day")
  const recentPeriods: Period[] = [
    { type: "today", startsAt: +today },
    { type: "yesterday", startsAt: +today.subtract(1, "day") },
    { type: "thisWeek", startsAt: +today.subtract(6, "day") },
  ]
  const recentPeriod = recentPeriods.find(period => metAt >= period.startsAt)
  return recentPeriod ?? { type: "month", startsAt: +dayjs(metAt).startOf("month") }
}

/** Splits `entries`, which are sorted latest first, into today, yesterday, this week and months. */
export function groupByPeriod(entries: PersonEntry[], now: number) {
  const groups: { period: Period; entries: PersonEntry[] }[] = []
  for (const entry of entries) {
    const { metAt } = entry.meetings[0]
    const lastGroup = groups[groups.length - 1]
    if (lastGroup && metAt >= lastGroup.period.startsAt) lastGroup.entries.push(entry)
    else groups.push({ period: getPeriod(metAt, now), entries: [entry] })
  }
  return groups
}
