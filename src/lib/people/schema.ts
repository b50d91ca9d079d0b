import { array, boolean, number, object, string, type InferType, type ObjectSchema } from "yup"

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  encodeFieldError,
  idSchema,
  timestampSchema,
} from "@/lib/records/fieldSchemas"
import type { Person } from "@/lib/records/types"

export const MAX_NAME_LENGTH = 80
export const MAX_HOOK_LENGTH = 200
const MAX_NOTE_LENGTH = 2000
const MAX_DETAIL_LENGTH = 200

const DAYS_IN_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]

const INVALID_DAY_MESSAGE = encodeFieldError({ key: "birthdayDayInvalid" })

const birthdayDaySchema = number()
  .transform((value: number, original: unknown) => (original === "" ? null : value))
  .typeError(INVALID_DAY_MESSAGE)
  .nullable()
  .default(null)
  .test("birthday", (day, { parent, createError }) => {
    const month: number | null = parent.birthdayMonth ?? null
    if (month === null && (day ?? null) === null) return true
    if (month === null || (day ?? null) === null) {
      return createError({ message: encodeFieldError({ key: "birthdayIncomplete" }) })
    }
    const dayCount = DAYS_IN_MONTH[month - 1] ?? 0
    const isValid = day !== null && Number.isInteger(day) && day >= 1 && day <= dayCount
    return isValid || createError({ message: INVALID_DAY_MESSAGE })
  })

/** The fields that the user types, in Capture and on the edit screen. */
export const personDetailsSchema = object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, "nameRequired"),
  pronunciation: createOptionalTextSchema(MAX_DETAIL_LENGTH),
  hook: createOptionalTextSchema(MAX_HOOK_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  company: createOptionalTextSchema(MAX_DETAIL_LENGTH),
  role: createOptionalTextSchema(MAX_DETAIL_LENGTH),
  meetingContext: createOptionalTextSchema(MAX_DETAIL_LENGTH),
  birthdayMonth: number().integer().min(1).max(12).nullable().default(null),
  birthdayDay: birthdayDaySchema,
})

export type PersonDetails = InferType<typeof personDetailsSchema>

export const personSchema: ObjectSchema<Person> = personDetailsSchema.shape({
  id: idSchema,
  hookSource: string()
    .oneOf(["manual", "ai"] as const)
    .default("manual"),
  photoUri: string().nullable().default(null),
  sketchUri: string().nullable().default(null),
  metAt: timestampSchema,
  placeId: idSchema.nullable().default(null),
  folderIds: array(idSchema).default(() => []),
  createdOn: string()
    .oneOf(["phone", "tablet", "watch"] as const)
    .required(),
  contactSaved: boolean().default(false),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})
