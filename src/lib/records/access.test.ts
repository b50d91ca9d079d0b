import { MIGRATIONS } from "@/lib/database/migrations"
import { selectEntries } from "@/lib/people/entries"
import { buildPerson } from "@dev/samples/buildPerson"
import { generateRecords } from "@dev/samples/generateRecords"
import { FakeDatabase } from "@test/fakes/FakeDatabase"
import { DATABASE_V1_BYTES } from "@test/fixtures/backups"
import { createTestServices } from "@test/support/createTestServices"
import { listStored, seedRecords } from "@test/support/seed"

import { readRecords, writeRecords } from "./access"
import { loadAllRecords, loadFirstPage } from "./load"
import { useRecordStore } from "./store"
import { TABLE_NAMES } from "./tables"

const dana = buildPerson({ id: "dana", name: "Dana", metAt: 1 })
const generated = generateRecords({ personCount: 600, seed: 1, now: Date.UTC(2027, 0, 13) })

test("records are read back as they were written", async () => {
  const services = await createTestServices()
  await seedRecords(services, generated)

  for (const table of TABLE_NAMES)
    expect(await listStored(services, table)).toEqual(generated[table])
})

test("SQL in user text is stored as text", async () => {
  const services = await createTestServices()
  const name = `'); DROP TABLE people; --`
  await seedRecords(services, { people: [{ ...dana, name }] })

  expect(await listStored(services, "people")).toMatchObject([{ name }])
})

test("a failed transaction changes neither the database nor the store", async () => {
  const services = await createTestServices()
  const write = writeRecords(services, async writer => {
    await writer.put("people", [dana])
    throw new Error("Injected failure")
  })

  await expect(write).rejects.toThrow("Injected failure")
  expect(await listStored(services, "people")).toEqual([])
  expect(useRecordStore.getState().people.size).toBe(0)
})

test("foreign keys are enforced", async () => {
  const services = await createTestServices()

  await expect(
    seedRecords(services, { people: [{ ...dana, placeId: "missing" }] })
  ).rejects.toThrow("FOREIGN KEY")
})

test("a read waits for the write before it", async () => {
  const services = await createTestServices()
  void seedRecords(services, { people: [dana] })

  expect(await readRecords(services, reader => reader.count("people"))).toBe(1)
})

const metTogether = generated.people.map(person => ({ ...person, metAt: Date.UTC(2028, 0, 1) }))

test.each([
  ["different times", generated.people],
  ["one time", metTogether],
])("the first page starts as the full list does, with people met at %s", async (_, people) => {
  const services = await createTestServices()
  await seedRecords(services, { ...generated, people })
  const getLeadingIds = () =>
    selectEntries(useRecordStore.getState())
      .slice(0, 30)
      .map(entry => entry.person.id)
  await loadFirstPage(services)
  const firstPageIds = getLeadingIds()
  await loadAllRecords(services)

  expect(firstPageIds).toEqual(getLeadingIds())
})

test("the first page is read without scanning the people table", async () => {
  const services = await createTestServices()
  await seedRecords(services, generated)
  const query = jest.spyOn(services.database, "query")
  await loadFirstPage(services)
  const [[sql, parameters]] = query.mock.calls

  const plan = await services.database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters)

  expect(plan).toContainEqual(
    expect.objectContaining({ detail: "SCAN people USING INDEX peopleByMetAt" })
  )
})

describe("migrations", () => {
  test("the version 1 database reaches the current version", async () => {
    const database = await FakeDatabase.open(DATABASE_V1_BYTES)

    expect(await listStored({ database }, "people")).toHaveLength(5)
    expect(await database.query("PRAGMA user_version", [])).toEqual([
      { user_version: MIGRATIONS.length },
    ])
  })

  test("a failed migration leaves no table and no version", async () => {
    const services = await createTestServices()
    services.database.shouldFail = sql => sql === "COMMIT"
    await expect(listStored(services, "people")).rejects.toThrow()

    expect(await services.database.query("SELECT * FROM sqlite_master", [])).toEqual([])
    expect(await services.database.query("PRAGMA user_version", [])).toEqual([{ user_version: 0 }])
  })

  test("a database from a newer version is refused and left untouched", async () => {
    const newerDatabase = await FakeDatabase.open()
    await newerDatabase.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)
    const bytes = newerDatabase.exportBytes()
    const database = await FakeDatabase.open(bytes.slice())

    await expect(listStored({ database }, "people")).rejects.toThrow(
      "exceeds the supported version"
    )
    expect(database.exportBytes()).toEqual(bytes)
  })
})
