import { isPlainObject } from "es-toolkit/predicate/isPlainObject"
import { ValidationError, type AnyObjectSchema, type Schema } from "yup"

import { encounterSchema } from "@/lib/encounters/schema"
import { folderSchema } from "@/lib/folders/schema"
import { followUpSchema } from "@/lib/followUps/schema"
import { personSchema } from "@/lib/people/schema"
import { placeSchema } from "@/lib/places/schema"
import { quizStatSchema } from "@/lib/quiz/schema"
import type { FieldErrorMessage } from "@/lib/records/fieldSchemas"
import { TABLES } from "@/lib/records/tables"
import type { RecordTypes, TableName } from "@/lib/records/types"
import { reminderPlanSchema } from "@/lib/reminders/schema"
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@/lib/settings/schema"

import { decodeTime } from "./decodeTime"
import { InvalidBackupError, type BackupFault } from "./errors"
import { DEVICE_SETTING_KEYS, TIME_FIELDS } from "./format"

const SCHEMAS: Record<TableName, AnyObjectSchema> = {
  places: placeSchema,
  folders: folderSchema,
  people: personSchema,
  reminderPlans: reminderPlanSchema,
  quizStats: quizStatSchema,
  followUps: followUpSchema,
  encounters: encounterSchema,
}

function isAbsent(value: unknown) {
  return value === undefined || value === null || value === ""
}

function toFault(error: ValidationError, parentPath: string): BackupFault {
  const path = `${parentPath}.${error.path}`
  if (error.type === "maxLength") {
    const { count }: FieldErrorMessage = JSON.parse(error.message)
    return { kind: "tooLong", path, limit: count }
  }
  return { kind: isAbsent(error.params?.value) ? "missingValue" : "invalidValue", path }
}

function validateStrictly(schema: AnyObjectSchema, value: object, path: string) {
  try {
    schema.validateSync(value, { strict: true })
  } catch (error) {
    throw error instanceof ValidationError ? new InvalidBackupError(toFault(error, path)) : error
  }
}

function requireObject(value: unknown, path: string): Record<string, unknown> {
  if (!isPlainObject(value)) throw new InvalidBackupError({ kind: "invalidValue", path })
  return value
}

/**
 * Turns one entry of a collection into a valid record. Unknown fields are dropped. An absent field
 * takes its value from `fallbacks`, or else the schema's default.
 */
export function decodeEntry<Table extends TableName>(
  table: Table,
  value: unknown,
  path: string,
  fallbacks: Partial<RecordTypes[Table]>
) {
  const entry = requireObject(value, path)
  const schema = SCHEMAS[table]
  const timeFields: string[] = TIME_FIELDS[table]
  const record: Record<string, unknown> = { ...fallbacks }
  for (const field of Object.keys(TABLES[table].columns)) {
    if (isAbsent(entry[field])) record[field] ??= (schema.fields[field] as Schema).getDefault()
    else if (timeFields.includes(field))
      record[field] = decodeTime(entry[field], `${path}.${field}`)
    else record[field] = entry[field]
  }
  validateStrictly(schema, record, path)
  return record as RecordTypes[Table]
}

/** Returns the known settings that the file has and that a restore may change. */
export function decodeSettings(value: unknown): Partial<Settings> {
  const deviceKeys: readonly string[] = DEVICE_SETTING_KEYS
  const settings = Object.fromEntries(
    Object.entries(requireObject(value ?? {}, "settings")).filter(
      ([key, setting]) =>
        Object.hasOwn(DEFAULT_SETTINGS, key) && !deviceKeys.includes(key) && !isAbsent(setting)
    )
  )
  validateStrictly(settingsSchema, settings, "settings")
  return settings
}
