import { chunk } from "es-toolkit/array/chunk"

import { RecordReader } from "./RecordReader"
import { encodeRecords, getRecordKey, TABLE_NAMES, TABLES } from "./tables"
import type { RecordLists, RecordTypes, TableName } from "./types"

/** Keeps a statement well under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250

export type RecordChange =
  | { type: "put"; table: TableName; key: string; record: RecordTypes[TableName] }
  | { type: "remove"; table: TableName; key: string }
  | { type: "clear"; table: TableName }

/** Writes inside one transaction, and logs the changes that the store receives after the commit. */
export class RecordWriter extends RecordReader {
  readonly changes: RecordChange[] = []

  /** Inserts or updates by primary key. */
  async put<Table extends TableName>(table: Table, records: RecordTypes[Table][]) {
    const columns = Object.keys(TABLES[table].columns)
    const placeholders = `(${columns.map(() => "?").join(", ")})`
    const assignments = columns.map(column => `${column} = excluded.${column}`).join(", ")
    for (const batch of chunk(records, ROWS_PER_STATEMENT)) {
      await this.database.run(
        `INSERT INTO ${table} (${columns.join(", ")})
         VALUES ${batch.map(() => placeholders).join(", ")}
         ON CONFLICT (${TABLES[table].keyColumn}) DO UPDATE SET ${assignments}`,
        encodeRecords(table, batch)
      )
    }
    for (const record of records) {
      this.changes.push({ type: "put", table, key: getRecordKey(table, record), record })
    }
  }

  /** Calls `put` for each table, in foreign key order. */
  async putAll(lists: Partial<RecordLists>) {
    for (const table of TABLE_NAMES) await this.put(table, lists[table] ?? [])
  }

  /** Deletes nothing else: a record that is still referenced fails the transaction. */
  async remove(table: TableName, keys: string[]) {
    if (keys.length === 0) return
    await this.database.run(
      `DELETE FROM ${table} WHERE ${TABLES[table].keyColumn} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(keys)]
    )
    for (const key of keys) this.changes.push({ type: "remove", table, key })
  }

  /** Deletes every record. Processed event ids and metadata remain. */
  async removeAll() {
    for (const table of [...TABLE_NAMES].reverse()) {
      await this.database.run(`DELETE FROM ${table}`, [])
      this.changes.push({ type: "clear", table })
    }
  }

  /** Marks `eventId` as processed. Returns false when it already was. */
  async claimEvent(eventId: string, now: number) {
    const rows = await this.database.query("SELECT 1 FROM processedEvents WHERE id = ?", [eventId])
    if (rows.length > 0) return false
    await this.database.run("INSERT INTO processedEvents VALUES (?, ?)", [eventId, now])
    return true
  }

  /** A null `value` removes the key. */
  async setMetadata(key: string, value: string | null) {
    if (value === null) await this.database.run("DELETE FROM metadata WHERE key = ?", [key])
    else await this.database.run("INSERT OR REPLACE INTO metadata VALUES (?, ?)", [key, value])
  }
}
