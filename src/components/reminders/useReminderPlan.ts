import { useNow } from "@/hooks/useNow"
import { useRecordStore } from "@/lib/records/store"
import { getNextRecallTime } from "@/lib/reminders/occurrences"
import { selectPlan } from "@/lib/reminders/plans"

/** `plan` is null while the person's reminders are off, and `nextTime` when none is left. */
export function useReminderPlan(personId: string) {
  const now = useNow()
  const plan = useRecordStore(records => selectPlan(records, personId))
  const stat = useRecordStore(records => records.quizStats.get(personId))
  if (!plan || plan.offsetsMin.length === 0) return { plan: null, nextTime: null }
  return { plan, nextTime: getNextRecallTime(plan, stat, now) }
}
