import { object, type ObjectSchema } from "yup"

import { MAX_NOTE_LENGTH } from "@/lib/people/schema"
import { createOptionalTextSchema, idSchema, timestampSchema } from "@/lib/records/fieldSchemas"
import type { Encounter } from "@/lib/records/types"

export const encounterSchema: ObjectSchema<Encounter> = object({
  id: idSchema,
  personId: idSchema,
  metAt: timestampSchema,
  placeId: idSchema.nullable().default(null),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  updatedAt: timestampSchema,
})
