import { orderBy } from "es-toolkit/array/orderBy"

import type { Person, Records } from "@/lib/records/types"

const MOST_MISSED_LIMIT = 5

type ProgressRecords = Pick<Records, "people" | "quizStats">

export function countByState({ people, quizStats }: ProgressRecords) {
  const counts = { known: 0, learning: 0 }
  for (const { state } of quizStats.values()) if (state !== "new") counts[state]++
  return { ...counts, new: people.size - counts.known - counts.learning }
}

/** The people with the most misses, leaving out those who have since become known. */
export function listMostMissed({ people, quizStats }: ProgressRecords) {
  const stats = [...quizStats.values()].filter(
    stat => stat.missedCount > 0 && stat.state !== "known"
  )
  return orderBy(stats, ["missedCount"], ["desc"])
    .slice(0, MOST_MISSED_LIMIT)
    .flatMap(({ personId, missedCount }): { person: Person; missedCount: number }[] => {
      const person = people.get(personId)
      return person ? [{ person, missedCount }] : []
    })
}

/** The earliest due time after `now`, or null when there is none. */
export function findNextDueAt({ quizStats }: ProgressRecords, now: number) {
  let earliestDueAt = Infinity
  for (const { nextDueAt } of quizStats.values()) {
    if (nextDueAt !== null && nextDueAt > now) earliestDueAt = Math.min(earliestDueAt, nextDueAt)
  }
  return earliestDueAt === Infinity ? null : earliestDueAt
}
