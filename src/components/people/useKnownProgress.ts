import { useTranslation } from "react-i18next"

import type { PersonEntry } from "@/lib/people/entries"
import { useRecordStore } from "@/lib/records/store"

/** How many of `entries` the quiz counts as known, as a fraction and as "12 people · 9 known". */
export function useKnownProgress(entries: PersonEntry[]) {
  const { t } = useTranslation()
  const quizStats = useRecordStore(records => records.quizStats)
  const count = entries.length
  const knownCount = entries.filter(
    ({ person }) => quizStats.get(person.id)?.state === "known"
  ).length

  if (count === 0) return { fraction: 0, summary: t("common.personCount", { count }) }
  return { fraction: knownCount / count, summary: t("browse.knownSummary", { count, knownCount }) }
}
