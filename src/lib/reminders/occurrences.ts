import dayjs from "dayjs"
import { maxBy } from "es-toolkit/array/maxBy"
import { sortBy } from "es-toolkit/array/sortBy"
import { uniqBy } from "es-toolkit/array/uniqBy"

import type { FollowUp, QuizStat, Records, ReminderMode, ReminderPlan } from "@/lib/records/types"
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations"

export type Recall = { type: "recall"; at: number; personId: string; mode: ReminderMode }

/** One moment at which the user is notified. */
export type Occurrence =
  | Recall
  | { type: "group"; at: number; personCount: number }
  | { type: "followUp"; at: number; followUp: FollowUp }

export type ScheduleRecords = Pick<Records, "reminderPlans" | "quizStats" | "followUps">

const MIN_GROUP_SIZE = 3

/** Differs between occurrences, because an answer is applied once per notification id. */
export function getOccurrenceId(occurrence: Occurrence) {
  if (occurrence.type === "recall") return `recall:${occurrence.personId}:${occurrence.at}`
  if (occurrence.type === "group") return `group:${occurrence.at}`
  return `followUp:${occurrence.followUp.id}:${occurrence.at}`
}

/** The local clock hour of `at`, counted from the one that begins at `hourStart`. */
function getHourIndex(at: number, hourStart: number) {
  return Math.floor((at - hourStart) / HOUR_MS)
}

function getHourStart(now: number) {
  return +dayjs(now).startOf("hour")
}

/** Past times are included. A plan without offsets is off, so its quiz due time is silent too. */
function listRecallTimes(plan: ReminderPlan, stat: QuizStat | undefined, hourStart: number) {
  const times = plan.offsetsMin.map(offsetMin => plan.startedAt + offsetMin * MINUTE_MS)
  const dueAt = stat?.lastResult ? stat.nextDueAt : null
  if (plan.mode !== "quiz" || dueAt === null || times.length === 0) return times
  const dueHourIndex = getHourIndex(dueAt, hourStart)
  if (!times.some(at => getHourIndex(at, hourStart) === dueHourIndex)) times.push(dueAt)
  return times
}

export function getNextRecallTime(plan: ReminderPlan, stat: QuizStat | undefined, now: number) {
  const futureTimes = listRecallTimes(plan, stat, getHourStart(now)).filter(at => at > now)
  return futureTimes.length > 0 ? Math.min(...futureTimes) : null
}

/** One list per clock hour, in order. The current hour includes the times that have passed. */
function listRecallsByHour({ reminderPlans, quizStats }: ScheduleRecords, now: number) {
  const hourStart = getHourStart(now)
  const recallsByHour = new Map<number, Recall[]>()
  for (const plan of reminderPlans.values()) {
    const { personId, mode } = plan
    for (const at of listRecallTimes(plan, quizStats.get(personId), hourStart)) {
      if (at < hourStart) continue
      const hourIndex = getHourIndex(at, hourStart)
      const recalls = recallsByHour.get(hourIndex) ?? []
      recalls.push({ type: "recall", at, personId, mode })
      recallsByHour.set(hourIndex, recalls)
    }
  }
  return [...recallsByHour].sort(([first], [second]) => first - second).map(([, list]) => list)
}

function groupRecalls(hourRecalls: Recall[]): Occurrence[] {
  // A restored plan can repeat an offset.
  const recalls = uniqBy(hourRecalls, getOccurrenceId)
  const personCount = new Set(recalls.map(recall => recall.personId)).size
  const last = maxBy(recalls, recall => recall.at)
  // Several reminders for one person in one hour are what that person's offsets ask for.
  if (!last || recalls.length < MIN_GROUP_SIZE || personCount === 1) return recalls
  return [{ type: "group", at: last.at, personCount }]
}

/** The soonest `limit` occurrences after `now`, in order. */
export function listOccurrences(records: ScheduleRecords, now: number, limit: number) {
  const occurrences: Occurrence[] = []
  for (const recalls of listRecallsByHour(records, now)) {
    if (occurrences.length >= limit) break
    // Grouping comes first, or a sync in mid-hour would drop the reminders that a group holds.
    occurrences.push(...groupRecalls(recalls).filter(occurrence => occurrence.at > now))
  }
  for (const followUp of records.followUps.values()) {
    if (followUp.state === "done" || followUp.dueAt <= now) continue
    occurrences.push({ type: "followUp", at: followUp.dueAt, followUp })
  }
  return sortBy(occurrences, ["at", getOccurrenceId]).slice(0, limit)
}
