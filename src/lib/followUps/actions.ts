import { requirePerson } from "@/lib/people/updatePerson"
import { writeRecords } from "@/lib/records/access"
import { useRecordStore } from "@/lib/records/store"
import type { FollowUp } from "@/lib/records/types"
import type { Services } from "@/services"

import { getLocalDueAt, getSnoozedDueAt, normalizeDueTime } from "./dueTimes"
import { followUpSchema } from "./schema"

export type FollowUpFields = Omit<FollowUp, "state" | "updatedAt">

/** Adds a follow-up, or replaces the one with the same `id`. */
export function saveFollowUp(services: Services, fields: FollowUpFields) {
  return writeRecords(services, async writer => {
    await requirePerson(writer, fields.personId)
    const updatedAt = services.clock.getNow()
    await writer.put("followUps", [
      followUpSchema.validateSync({ ...fields, state: "pending", updatedAt }),
    ])
  })
}

/** Returns the record before and after, or null when it is already done or deleted. */
function updateOpenFollowUp(
  services: Services,
  id: string,
  getChanges: (followUp: FollowUp, now: number) => Partial<FollowUp>
) {
  return writeRecords(services, async writer => {
    const previous = await writer.get("followUps", id)
    if (!previous || previous.state === "done") return null
    const now = services.clock.getNow()
    const current = { ...previous, ...getChanges(previous, now), updatedAt: now }
    await writer.put("followUps", [current])
    return { previous, current }
  })
}

export function completeFollowUp(services: Services, id: string) {
  return updateOpenFollowUp(services, id, () => ({ state: "done" }))
}

export function snoozeFollowUp(services: Services, id: string) {
  return updateOpenFollowUp(services, id, ({ dueAt, hasTime }, now) => ({
    state: "snoozed",
    ...normalizeDueTime({ dueAt: getSnoozedDueAt(dueAt, now), hasTime }),
  }))
}

/** Applies `getLocalDueAt` after a change of time zone. The record store must be complete. */
export async function localizeFollowUps(services: Services) {
  const now = services.clock.getNow()
  for (const followUp of useRecordStore.getState().followUps.values()) {
    if (followUp.state === "done" || getLocalDueAt(followUp, now) === followUp.dueAt) continue
    await writeRecords(services, async writer => {
      const current = await writer.get("followUps", followUp.id)
      // `updatedAt` stays, so that this never wins a merge against an edit by the user.
      if (current)
        await writer.put("followUps", [{ ...current, dueAt: getLocalDueAt(current, now) }])
    })
  }
}

export function deleteFollowUp(services: Services, id: string) {
  return writeRecords(services, writer => writer.remove("followUps", [id]))
}

/** Returns a done follow-up to the open ones, with its due time unchanged. */
export function reopenFollowUp(services: Services, followUp: FollowUp) {
  return restoreFollowUp(services, { ...followUp, state: "pending" })
}

/** Undoes Done, Snooze or Delete. Does nothing when the person has been deleted since. */
export function restoreFollowUp(services: Services, previous: FollowUp) {
  return writeRecords(services, async writer => {
    if (!(await writer.get("people", previous.personId))) return
    await writer.put("followUps", [{ ...previous, updatedAt: services.clock.getNow() }])
  })
}
