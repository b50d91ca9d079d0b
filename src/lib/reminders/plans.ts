import memoizeOne from "memoize-one"

import { requirePerson } from "@/lib/people/updatePerson"
import { writeRecords } from "@/lib/records/access"
import type { Records, ReminderMode, ReminderPlan } from "@/lib/records/types"
import { useSettingsStore } from "@/lib/settings/store"
import { MINUTE_MS } from "@/lib/time/durations"
import type { Services } from "@/services"

import { setOffsetSelected } from "./intervals"
import { reminderPlanSchema } from "./schema"

const indexPlansByPerson = memoizeOne(
  (plans: Records["reminderPlans"]) =>
    new Map(Array.from(plans.values(), plan => [plan.personId, plan]))
)

export function selectPlan({ reminderPlans }: Pick<Records, "reminderPlans">, personId: string) {
  return indexPlansByPerson(reminderPlans).get(personId)
}

/** Creates the plan first for a person who was restored without one. */
function updatePlan(
  services: Services,
  personId: string,
  getChanges: (plan: ReminderPlan, now: number) => Partial<ReminderPlan>
) {
  return writeRecords(services, async writer => {
    await requirePerson(writer, personId)
    const now = services.clock.getNow()
    const [storedPlan] = await writer.listWhere("reminderPlans", "personId", [personId])
    const plan = storedPlan ?? {
      id: services.host.createUuid(),
      personId,
      offsetsMin: [],
      mode: useSettingsStore.getState().defaultMode,
      startedAt: now,
      updatedAt: now,
    }
    await writer.put("reminderPlans", [
      reminderPlanSchema.validateSync({ ...plan, ...getChanges(plan, now), updatedAt: now }),
    ])
  })
}

/** Selecting an offset that has already passed restarts the plan, or it would never notify. */
export function setPlanOffset(
  services: Services,
  personId: string,
  offsetMin: number,
  isSelected: boolean
) {
  return updatePlan(services, personId, ({ offsetsMin, startedAt }, now) => ({
    offsetsMin: setOffsetSelected(offsetsMin, offsetMin, isSelected),
    startedAt: isSelected && startedAt + offsetMin * MINUTE_MS <= now ? now : startedAt,
  }))
}

export function setPlanMode(services: Services, personId: string, mode: ReminderMode) {
  return updatePlan(services, personId, () => ({ mode }))
}

export function restartPlan(services: Services, personId: string) {
  return updatePlan(services, personId, (_plan, now) => ({ startedAt: now }))
}
