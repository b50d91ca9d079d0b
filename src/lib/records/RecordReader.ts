import type { Database, SqlValue } from "@/services/database"

import { decodeRows, getRecordKey, TABLES } from "./tables"
import type { Records, RecordTypes, TableName } from "./types"

export class RecordReader {
  constructor(protected readonly database: Database) {}

  /** `clause` is constant SQL after the table name. Values belong in `parameters`. */
  async list<Table extends TableName>(table: Table, clause = "", parameters: SqlValue[] = []) {
    const sql = `SELECT * FROM ${table} ${clause}`
    return decodeRows(table, await this.database.query<Record<string, unknown>>(sql, parameters))
  }

  /** Lists the records whose `column` is one of `values`. */
  async listWhere<Table extends TableName>(
    table: Table,
    column: keyof RecordTypes[Table] & string,
    values: (string | null)[]
  ) {
    if (values.length === 0) return []
    const clause = `WHERE ${column} IN (SELECT value FROM json_each(?))`
    return this.list(table, clause, [JSON.stringify(values)])
  }

  async get<Table extends TableName>(table: Table, key: string | null) {
    const [record] = await this.list(table, `WHERE ${TABLES[table].keyColumn} = ?`, [key])
    return record
  }

  async count(table: TableName) {
    const sql = `SELECT count(*) AS rowCount FROM ${table}`
    const [row] = await this.database.query<{ rowCount: number }>(sql, [])
    return row?.rowCount ?? 0
  }

  /** `peopleOrder` is a constant ORDER BY clause. */
  async getAll(peopleOrder = ""): Promise<Records> {
    return {
      places: indexRecords("places", await this.list("places")),
      folders: indexRecords("folders", await this.list("folders")),
      people: indexRecords("people", await this.list("people", peopleOrder)),
      reminderPlans: indexRecords("reminderPlans", await this.list("reminderPlans")),
      quizStats: indexRecords("quizStats", await this.list("quizStats")),
      followUps: indexRecords("followUps", await this.list("followUps")),
      encounters: indexRecords("encounters", await this.list("encounters")),
    }
  }

  async getMetadata(key: string) {
    const sql = "SELECT value FROM metadata WHERE key = ?"
    const [row] = await this.database.query<{ value: string }>(sql, [key])
    return row?.value ?? null
  }
}

export function indexRecords<Table extends TableName>(table: Table, records: RecordTypes[Table][]) {
  const recordsByKey = new Map<string, RecordTypes[Table]>()
  for (const record of records) recordsByKey.set(getRecordKey(table, record), record)
  return recordsByKey
}
