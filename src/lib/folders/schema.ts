import { object, type ObjectSchema } from "yup"

import { createRequiredTextSchema, idSchema, timestampSchema } from "@/lib/records/fieldSchemas"
import type { Folder } from "@/lib/records/types"

const MAX_FOLDER_NAME_LENGTH = 40

export const folderSchema: ObjectSchema<Folder> = object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_FOLDER_NAME_LENGTH, "nameRequired"),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

/** Two folders may not have the same key. Case is ignored, and accents are not. */
export function getFolderNameKey(name: string) {
  // Upper case first, so that "ß" equals "SS" and both forms of sigma are equal.
  return name.normalize("NFC").toUpperCase().toLowerCase()
}
