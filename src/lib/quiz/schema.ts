import { number, object, string, type ObjectSchema } from "yup"

import { idSchema, timestampSchema } from "@/lib/records/fieldSchemas"
import type { QuizStat } from "@/lib/records/types"

const countSchema = number().integer().min(0).required()

export const quizStatSchema: ObjectSchema<QuizStat> = object({
  personId: idSchema,
  gotCount: countSchema,
  missedCount: countSchema,
  streak: countSchema,
  lastResult: string()
    .oneOf(["got", "missed"] as const)
    .nullable()
    .default(null),
  nextDueAt: timestampSchema.nullable().default(null),
  state: string()
    .oneOf(["new", "learning", "known"] as const)
    .required(),
  updatedAt: timestampSchema,
})
