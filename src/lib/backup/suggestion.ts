import { TABLE_NAMES } from "@/lib/records/tables"
import type { Records } from "@/lib/records/types"
import { DAY_MS } from "@/lib/time/durations"

import type { BackupHistory } from "./backupHistory"

const NEW_PERSON_THRESHOLD = 10
const CHANGE_AGE_THRESHOLD_MS = 30 * DAY_MS

type BackupSuggestion = { reason: "newPeople"; count: number } | { reason: "oldChanges" }

function countPeopleAddedAfter(records: Records, time: number) {
  let count = 0
  for (const person of records.people.values()) if (person.createdAt > time) count += 1
  return count
}

function hasChangeBetween(records: Records, start: number, end: number) {
  const isInRange = (time: number) => time > start && time <= end
  for (const person of records.people.values()) if (isInRange(person.createdAt)) return true
  for (const table of TABLE_NAMES) {
    for (const record of records[table].values()) if (isInRange(record.updatedAt)) return true
  }
  return false
}

/** After a dismissal it takes 10 more people, or 30 more days, for a suggestion to return. */
export function getBackupSuggestion(
  records: Records,
  history: BackupHistory,
  now: number
): BackupSuggestion | null {
  if (records.people.size === 0) return null
  const lastBackupAt = history.lastBackupAt ?? -Infinity
  const dismissedAt = history.dismissedAt ?? -Infinity
  if (countPeopleAddedAfter(records, Math.max(lastBackupAt, dismissedAt)) >= NEW_PERSON_THRESHOLD) {
    return { reason: "newPeople", count: countPeopleAddedAfter(records, lastBackupAt) }
  }
  const cutoff = now - CHANGE_AGE_THRESHOLD_MS
  if (Math.max(lastBackupAt, dismissedAt) > cutoff) return null
  return hasChangeBetween(records, lastBackupAt, cutoff) ? { reason: "oldChanges" } : null
}
