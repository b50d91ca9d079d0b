import pLimit, { type Limit } from "p-limit"

import type { Database } from "@/services/database"

import { MIGRATIONS } from "./migrations"

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} exceeds the supported version ${MIGRATIONS.length}`)
  }
}

type ConnectionState = { enqueue: Limit; isMigrated: boolean }

const connectionStates = new WeakMap<Database, ConnectionState>()

/** Runs `task` alone on the connection, after any pending migrations. Calls must not nest. */
export function runExclusively<Result>(database: Database, task: () => Promise<Result>) {
  const state = connectionStates.get(database) ?? { enqueue: pLimit(1), isMigrated: false }
  connectionStates.set(database, state)
  return state.enqueue(async () => {
    if (!state.isMigrated) {
      await migrateDatabase(database)
      state.isMigrated = true
    }
    return task()
  })
}

/** Commits the statements of `task` together, or none of them. Call it inside `runExclusively`. */
export async function runTransaction<Result>(database: Database, task: () => Promise<Result>) {
  await database.execute("BEGIN IMMEDIATE")
  try {
    const result = await task()
    await database.execute("COMMIT")
    return result
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await database.execute("ROLLBACK").catch(() => undefined)
    throw error
  }
}

async function migrateDatabase(database: Database) {
  const [row] = await database.query<{ user_version: number }>("PRAGMA user_version", [])
  const version = row?.user_version ?? 0
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version)

  // secure_delete overwrites deleted rows, so that a deleted person leaves no text in the file.
  await database.execute("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON")
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue
    await runTransaction(database, () =>
      database.execute(`${migration}; PRAGMA user_version = ${index + 1}`)
    )
  }
}
