import { runExclusively, runTransaction } from "@/lib/database/connection"
import type { Services } from "@/services"

import { RecordReader } from "./RecordReader"
import { RecordWriter } from "./RecordWriter"
import { applyRecordChanges } from "./store"

type DatabaseServices = Pick<Services, "database">

/** Reads a consistent snapshot. `task` must not call `readRecords` or `writeRecords`. */
export function readRecords<Result>(
  { database }: DatabaseServices,
  task: (reader: RecordReader) => Promise<Result>
) {
  return runExclusively(database, () => task(new RecordReader(database)))
}

/**
 * Commits `task` as one transaction and then updates the store. When `task` throws, neither
 * changes. `task` must not call `readRecords` or `writeRecords`.
 */
export function writeRecords<Result>(
  { database }: DatabaseServices,
  task: (writer: RecordWriter) => Promise<Result>
) {
  return runExclusively(database, async () => {
    const writer = new RecordWriter(database)
    const result = await runTransaction(database, () => task(writer))
    applyRecordChanges(writer.changes)
    return result
  })
}
