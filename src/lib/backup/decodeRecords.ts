import { sumBy } from "es-toolkit/math/sumBy"
import { delay } from "es-toolkit/promise/delay"

import { i18n } from "@/lib/i18n"
import type { RecordLists, RecordTypes, TableName } from "@/lib/records/types"

import type { ParsedBackup } from "./BackupParser"
import { decodeEntry } from "./decodeEntry"
import type { TaskOptions } from "./task"

/** Validation is synchronous. Between batches the screen can draw and Cancel can be pressed. */
const ENTRIES_PER_BATCH = 250

/** Validates every entry, and fills in the fields that a file may leave out. */
export async function decodeRecords(
  entriesByTable: ParsedBackup["entriesByTable"],
  exportedAt: number,
  task: TaskOptions
): Promise<RecordLists> {
  const totalCount = sumBy([...entriesByTable.values()], entries => entries.length)
  let decodedCount = 0

  async function decodeTable<Table extends TableName>(
    table: Table,
    getFallbacks: (entry: { personId?: string } | null) => Partial<RecordTypes[Table]>
  ) {
    const records: RecordTypes[Table][] = []
    for (const [index, entry] of (entriesByTable.get(table) ?? []).entries()) {
      const fallbacks = getFallbacks(entry as { personId?: string } | null)
      records.push(decodeEntry(table, entry, `${table}[${index}]`, fallbacks))
      decodedCount += 1
      if (decodedCount % ENTRIES_PER_BATCH !== 0) continue
      task.onProgress(decodedCount / totalCount)
      await delay(0)
      task.signal.throwIfAborted()
    }
    return records
  }

  const updatedAt = exportedAt
  const people = await decodeTable("people", () => ({}))
  const createdAtById = new Map(people.map(person => [person.id, person.createdAt]))
  const label = i18n.t("restore.defaultFollowUpLabel")
  return {
    people,
    places: await decodeTable("places", () => ({ updatedAt })),
    folders: await decodeTable("folders", () => ({ updatedAt })),
    reminderPlans: await decodeTable("reminderPlans", entry => ({
      updatedAt,
      startedAt: createdAtById.get(entry?.personId ?? "") ?? exportedAt,
    })),
    quizStats: await decodeTable("quizStats", () => ({ updatedAt })),
    followUps: await decodeTable("followUps", () => ({ updatedAt, label })),
    encounters: await decodeTable("encounters", () => ({ updatedAt })),
  }
}
