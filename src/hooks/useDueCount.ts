import { countDuePeople } from "@/lib/quiz/schedule"
import { useRecordStore } from "@/lib/records/store"

import { useNow } from "./useNow"

/** Zero until every record is loaded, because a person whose stat is not loaded would look due. */
export function useDueCount() {
  const now = useNow()
  const personCount = useRecordStore(records => (records.isComplete ? records.people.size : 0))
  const quizStats = useRecordStore(records => records.quizStats)
  return personCount === 0 ? 0 : countDuePeople(personCount, quizStats, now)
}
