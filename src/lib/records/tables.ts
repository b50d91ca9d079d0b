import type { SqlValue } from "@/services/database"

import type { RecordTypes, TableName } from "./types"

type ColumnEncoding = "plain" | "boolean" | "json"

type TableDefinition<Row> = {
  keyColumn: keyof Row & string
  columns: Record<keyof Row, ColumnEncoding>
}

/** Referenced tables come before the tables that refer to them. */
export const TABLES: { [Table in TableName]: TableDefinition<RecordTypes[Table]> } = {
  places: {
    keyColumn: "id",
    columns: {
      id: "plain",
      lat: "plain",
      lng: "plain",
      accuracyM: "plain",
      label: "plain",
      locality: "plain",
      country: "plain",
      source: "plain",
      updatedAt: "plain",
    },
  },
  folders: {
    keyColumn: "id",
    columns: { id: "plain", name: "plain", createdAt: "plain", updatedAt: "plain" },
  },
  people: {
    keyColumn: "id",
    columns: {
      id: "plain",
      name: "plain",
      pronunciation: "plain",
      hook: "plain",
      hookSource: "plain",
      note: "plain",
      photoUri: "plain",
      sketchUri: "plain",
      company: "plain",
      role: "plain",
      meetingContext: "plain",
      birthdayMonth: "plain",
      birthdayDay: "plain",
      metAt: "plain",
      placeId: "plain",
      folderIds: "json",
      createdOn: "plain",
      contactSaved: "boolean",
      createdAt: "plain",
      updatedAt: "plain",
    },
  },
  reminderPlans: {
    keyColumn: "id",
    columns: {
      id: "plain",
      personId: "plain",
      offsetsMin: "json",
      mode: "plain",
      startedAt: "plain",
      updatedAt: "plain",
    },
  },
  quizStats: {
    keyColumn: "personId",
    columns: {
      personId: "plain",
      gotCount: "plain",
      missedCount: "plain",
      streak: "plain",
      lastResult: "plain",
      nextDueAt: "plain",
      state: "plain",
      updatedAt: "plain",
    },
  },
  followUps: {
    keyColumn: "id",
    columns: {
      id: "plain",
      personId: "plain",
      label: "plain",
      dueAt: "plain",
      hasTime: "boolean",
      state: "plain",
      updatedAt: "plain",
    },
  },
  encounters: {
    keyColumn: "id",
    columns: {
      id: "plain",
      personId: "plain",
      metAt: "plain",
      placeId: "plain",
      note: "plain",
      updatedAt: "plain",
    },
  },
}

export const TABLE_NAMES = Object.keys(TABLES) as TableName[]

export function getRecordKey<Table extends TableName>(table: Table, record: RecordTypes[Table]) {
  return String(record[TABLES[table].keyColumn])
}

/** Returns the column values of `records` as one flat list, in the order of `columns`. */
export function encodeRecords(table: TableName, records: Record<string, unknown>[]) {
  const columns = Object.entries(TABLES[table].columns)
  return records.flatMap(record =>
    columns.map(([column, encoding]): SqlValue => {
      const value = record[column]
      if (encoding === "json") return JSON.stringify(value)
      if (encoding === "boolean") return value ? 1 : 0
      return value as SqlValue
    })
  )
}

/** Converts `rows` in place, because copying thousands of them would slow the launch. */
export function decodeRows<Table extends TableName>(table: Table, rows: Record<string, unknown>[]) {
  for (const [column, encoding] of Object.entries(TABLES[table].columns)) {
    if (encoding === "plain") continue
    for (const row of rows) {
      row[column] = encoding === "json" ? JSON.parse(String(row[column])) : row[column] === 1
    }
  }
  return rows as RecordTypes[Table][]
}
