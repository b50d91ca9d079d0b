import { number, object, string, type ObjectSchema } from "yup"

import { createOptionalTextSchema, idSchema, timestampSchema } from "@/lib/records/fieldSchemas"
import type { Place } from "@/lib/records/types"

export const MAX_PLACE_LABEL_LENGTH = 120

export const placeLabelSchema = createOptionalTextSchema(MAX_PLACE_LABEL_LENGTH)

export const placeSchema: ObjectSchema<Place> = object({
  id: idSchema,
  lat: number().min(-90).max(90).nullable().default(null),
  lng: number().min(-180).max(180).nullable().default(null),
  accuracyM: number().nullable().default(null),
  label: placeLabelSchema,
  locality: string().nullable().default(null),
  country: string().nullable().default(null),
  source: string()
    .oneOf(["geocoded", "manual", "none"] as const)
    .required(),
  updatedAt: timestampSchema,
})
