import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"

import type { Database, SqlValue } from "@/services/database"

const FILE_NAME = "namepeg.db"

export function createDatabase(): Database {
  let connection: Promise<SQLiteDatabase> | null = null

  function getConnection() {
    connection ??= openDatabaseAsync(FILE_NAME).catch((error: unknown) => {
      connection = null
      throw error
    })
    return connection
  }

  // The file opens while the UI loads. After a failure, the first statement tries again.
  getConnection().catch(() => undefined)

  return {
    async execute(sql) {
      await (await getConnection()).execAsync(sql)
    },
    async run(sql, parameters) {
      await (await getConnection()).runAsync(sql, parameters)
    },
    async query<Row>(sql: string, parameters: SqlValue[]) {
      return (await getConnection()).getAllAsync<Row>(sql, parameters)
    },
  }
}
