import type { RecordTypes, TableName } from "@/lib/records/types"

/** docs/backup-format.md describes this version. */
export const SCHEMA_VERSION = 1

export const BYTES_PER_MB = 1024 * 1024

export const LIMITS = {
  personCount: 100_000,
  /** Of each other collection. */
  entryCount: 1_000_000,
  imageMb: 20,
  /** The JSON text of one entry. The largest image takes 27 MB as base64. */
  entryMb: 32,
  /** The JSON text outside `images`, which is held in memory. */
  textMb: 256,
  nestingDepth: 32,
}

/** Epoch milliseconds in a record, and ISO 8601 strings in the file. */
export const TIME_FIELDS: { [Table in TableName]: (keyof RecordTypes[Table] & string)[] } = {
  places: ["updatedAt"],
  folders: ["createdAt", "updatedAt"],
  people: ["metAt", "createdAt", "updatedAt"],
  reminderPlans: ["startedAt", "updatedAt"],
  quizStats: ["nextDueAt", "updatedAt"],
  followUps: ["dueAt", "updatedAt"],
  encounters: ["metAt", "updatedAt"],
}

/** Settings that protect this device. A restore never changes them. */
export const DEVICE_SETTING_KEYS = [
  "lockEnabled",
  "hideOnLockScreen",
  "shareWithWatchWhenLocked",
  "hasAnsweredNotificationPrompt",
] as const
