import initSqlJs, { type Database as SqlJsDatabase } from "sql.js"

import type { Database, SqlValue } from "@/services/database"

/** Real SQLite in memory, with failure injection. */
export class FakeDatabase implements Database {
  /** A statement for which this returns true rejects, as on a full disk. */
  shouldFail: (sql: string) => boolean = () => false

  private constructor(private readonly sqlite: SqlJsDatabase) {}

  /** `bytes` is the content of a database file. */
  static async open(bytes?: Uint8Array) {
    const { Database } = await initSqlJs()
    return new FakeDatabase(new Database(bytes))
  }

  /** The content of the database file. Throws during an open transaction. */
  exportBytes() {
    return this.sqlite.export()
  }

  /** Makes every later INSERT, UPDATE and DELETE fail. */
  failWrites() {
    this.shouldFail = sql => /^\s*(INSERT|UPDATE|DELETE)/.test(sql)
  }

  async execute(sql: string) {
    this.injectFailure(sql)
    this.sqlite.exec(sql)
  }

  async run(sql: string, parameters: SqlValue[]) {
    this.injectFailure(sql)
    this.sqlite.run(sql, parameters)
  }

  async query<Row>(sql: string, parameters: SqlValue[]) {
    this.injectFailure(sql)
    const statement = this.sqlite.prepare(sql, parameters)
    const rows: Row[] = []
    while (statement.step()) rows.push(statement.getAsObject() as Row)
    statement.free()
    return rows
  }

  private injectFailure(sql: string) {
    if (this.shouldFail(sql)) throw new Error("SQLITE_FULL: database or disk is full")
  }
}
