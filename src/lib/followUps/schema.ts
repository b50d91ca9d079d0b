import { boolean, object, string, type ObjectSchema } from "yup"

import { createRequiredTextSchema, idSchema, timestampSchema } from "@/lib/records/fieldSchemas"
import type { FollowUp } from "@/lib/records/types"

const MAX_LABEL_LENGTH = 60

export const followUpSchema: ObjectSchema<FollowUp> = object({
  id: idSchema,
  personId: idSchema,
  label: createRequiredTextSchema(MAX_LABEL_LENGTH, "labelRequired"),
  dueAt: timestampSchema,
  hasTime: boolean().default(true),
  state: string()
    .oneOf(["pending", "done", "snoozed"] as const)
    .required(),
  updatedAt: timestampSchema,
})
