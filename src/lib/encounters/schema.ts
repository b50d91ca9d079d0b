import { object, type ObjectSchema } from "yup"

import { createOptionalTextSchema, idSchema, timestampSchema } from "@/lib/records/fieldSchemas"
import type { Encounter } from "@/lib/records/types"

/** Room for a note and every other text field of a capture that turned out to be a namesake. */
const MAX_NOTE_LENGTH = 4000

export const encounterSchema: ObjectSchema<Encounter> = object({
  id: idSchema,
  personId: idSchema,
  metAt: timestampSchema,
  placeId: idSchema.nullable().default(null),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  updatedAt: timestampSchema,
})
