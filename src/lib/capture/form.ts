import { array, string, type InferType } from "yup"

import { personDetailsSchema } from "@/lib/people/schema"
import { placeLabelSchema } from "@/lib/places/schema"
import { idSchema } from "@/lib/records/fieldSchemas"

export const captureSchema = personDetailsSchema.shape({
  /** Null until the user types over the detected label. */
  placeLabel: placeLabelSchema,
  folderIds: array(idSchema).default(() => []),
  photoUri: string().nullable().default(null),
  sketchUri: string().nullable().default(null),
})

export type CaptureValues = InferType<typeof captureSchema>

export const EMPTY_CAPTURE_VALUES: CaptureValues = { ...captureSchema.getDefault(), name: "" }

/** False when `values` hold only a place and folders, which are not worth a draft. */
export function hasPersonalInput({ placeLabel, folderIds, ...personValues }: CaptureValues) {
  return Object.values(personValues).some(value => String(value ?? "").trim() !== "")
}
