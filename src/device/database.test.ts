import { openDatabaseAsync } from "expo-sqlite"

import { createDatabase } from "./database"

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }))

const connection = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: async () => [{ id: "a" }],
}

beforeEach(() => openDatabaseAsync.mockReset().mockResolvedValue(connection))

test("concurrent statements share one connection", async () => {
  const database = createDatabase()
  await Promise.all([database.execute("BEGIN"), database.run("DELETE FROM people", [])])

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1)
})

test("a failed open is tried again", async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error("SQLITE_CANTOPEN"))
  const database = createDatabase()
  await expect(database.execute("BEGIN")).rejects.toThrow("SQLITE_CANTOPEN")

  expect(await database.query("SELECT id FROM people", [])).toEqual([{ id: "a" }])
})
