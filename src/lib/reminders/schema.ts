import { array, number, object, string, type ObjectSchema } from "yup"

import { idSchema, timestampSchema } from "@/lib/records/fieldSchemas"
import type { ReminderPlan } from "@/lib/records/types"

export const REMINDER_MODES = ["quiz", "show"] as const

export const reminderPlanSchema: ObjectSchema<ReminderPlan> = object({
  id: idSchema,
  personId: idSchema,
  offsetsMin: array(number().integer().positive().required()).default(() => []),
  mode: string().oneOf(REMINDER_MODES).required(),
  startedAt: timestampSchema,
  updatedAt: timestampSchema,
})
