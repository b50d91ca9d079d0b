import { selectDueIds } from "@/lib/quiz/scope"
import { useRecordStore } from "@/lib/records/store"

import { useNow } from "./useNow"

/** Zero until every record is loaded, because a person whose stat is not loaded would look due. */
export function useDueCount() {
  const now = useNow()
  return useRecordStore(records => (records.isComplete ? selectDueIds(records, now).length : 0))
}
