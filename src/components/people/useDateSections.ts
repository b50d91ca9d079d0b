import dayjs from "dayjs"
import { upperFirst } from "es-toolkit/string/upperFirst"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import { useDateFormat } from "@/hooks/useDateFormat"
import { useNow } from "@/hooks/useNow"
import type { PersonEntry } from "@/lib/people/entries"
import { groupByPeriod, type PeopleSection } from "@/lib/people/sections"

/** `entries` under date headings. */
export function useDateSections(entries: PersonEntry[]): PeopleSection[] {
  const { t } = useTranslation()
  const { formatMonthAndYear } = useDateFormat()
  const startOfDay = +dayjs(useNow()).startOf("day")
  return useMemo(
    () =>
      groupByPeriod(entries, startOfDay).map(({ period, entries }) => ({
        title:
          period.type === "month"
            ? upperFirst(formatMonthAndYear(period.startsAt))
            : t(`dates.${period.type}`),
        entries,
      })),
    [entries, startOfDay, formatMonthAndYear, t]
  )
}
