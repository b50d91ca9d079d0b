import { isEqual } from "es-toolkit/predicate/isEqual"

import { requirePerson } from "@/lib/people/updatePerson"
import { writeRecords } from "@/lib/records/access"
import type { QuizResult, QuizStat } from "@/lib/records/types"
import type { Services } from "@/services"

import { applyAnswer } from "./schedule"

export type StatChange = { previous: QuizStat | undefined; current: QuizStat }

export function saveAnswer(services: Services, personId: string, result: QuizResult) {
  const answeredAt = services.clock.getNow()
  return writeRecords(services, async (writer): Promise<StatChange> => {
    await requirePerson(writer, personId)
    const previous = await writer.get("quizStats", personId)
    const current = applyAnswer(previous, { personId, result, answeredAt })
    await writer.put("quizStats", [current])
    return { previous, current }
  })
}

/** Reverts `change`. Resolves to false, and writes nothing, when the stat has changed since. */
export function revertAnswer(services: Services, { previous, current }: StatChange) {
  return writeRecords(services, async writer => {
    if (!isEqual(await writer.get("quizStats", current.personId), current)) return false
    if (previous) await writer.put("quizStats", [previous])
    else await writer.remove("quizStats", [current.personId])
    return true
  })
}
