import type { QuizResult, QuizStat, Records } from "@/lib/records/types"
import { DAY_MS, HOUR_MS } from "@/lib/time/durations"

/** The streak from which a person counts as known. */
export const KNOWN_STREAK = 4

/** Indexed by the streak before the answer. */
const GOT_INTERVAL_DAYS = [1, 3, 7, 21]
const MAX_INTERVAL_DAYS = 60

const MISSED_INTERVAL_MS = HOUR_MS

type Answer = {
  personId: string
  result: QuizResult
  answeredAt: number
  /** Advances the schedule even when the person is not due, as a notification's answer does. */
  alwaysApplies?: boolean
}

export function isDue(stat: QuizStat | undefined, now: number) {
  return !stat || stat.nextDueAt === null || stat.nextDueAt <= now
}

/** Visits only the stats, because a person without one is due. */
export function countDuePeople(personCount: number, quizStats: Records["quizStats"], now: number) {
  let dueCount = personCount
  quizStats.forEach(stat => {
    if (!isDue(stat, now)) dueCount--
  })
  return dueCount
}

/** The interval that "got" sets on a due card. */
export function getGotIntervalMs(stat: QuizStat | undefined) {
  return (GOT_INTERVAL_DAYS[stat?.streak ?? 0] ?? MAX_INTERVAL_DAYS) * DAY_MS
}

/** Returns the stat after `answer`. "got" on a card that is not due keeps the schedule. */
export function applyAnswer(stat: QuizStat | undefined, answer: Answer): QuizStat {
  const { personId, result, answeredAt, alwaysApplies } = answer
  const isCorrect = result === "got"
  const counts = {
    personId,
    gotCount: (stat?.gotCount ?? 0) + (isCorrect ? 1 : 0),
    missedCount: (stat?.missedCount ?? 0) + (isCorrect ? 0 : 1),
    lastResult: result,
    // A queued notification answer can be older than the stat.
    updatedAt: Math.max(answeredAt, stat?.updatedAt ?? answeredAt),
  }
  if (stat && isCorrect && !alwaysApplies && !isDue(stat, answeredAt)) return { ...stat, ...counts }

  const streak = isCorrect ? (stat?.streak ?? 0) + 1 : 0
  return {
    ...counts,
    streak,
    nextDueAt: answeredAt + (isCorrect ? getGotIntervalMs(stat) : MISSED_INTERVAL_MS),
    state: streak >= KNOWN_STREAK ? "known" : "learning",
  }
}
