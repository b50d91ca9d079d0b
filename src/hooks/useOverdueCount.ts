import { selectOpenFollowUps } from "@/lib/followUps/agenda"
import { isOverdue } from "@/lib/followUps/dueTimes"
import { useRecordStore } from "@/lib/records/store"

import { useNow } from "./useNow"

export function useOverdueCount() {
  const now = useNow()
  return useRecordStore(selectOpenFollowUps).filter(followUp => isOverdue(followUp, now)).length
}
