import { updateBackupHistory, useBackupHistoryStore } from "@/lib/backup/backupHistory"
import { loadDrafts, saveDraft, useDraftStore } from "@/lib/capture/drafts"
import { EMPTY_CAPTURE_VALUES } from "@/lib/capture/form"
import { deletePeople, undoDeletion } from "@/lib/people/deletePeople"
import { EMPTY_PLACE_DETAILS } from "@/lib/places/placeDetails"
import { loadEntitlement, useEntitlementStore } from "@/lib/purchase/entitlement"
import { readRecords, writeRecords } from "@/lib/records/access"
import { TABLE_NAMES } from "@/lib/records/tables"
import { listInvalidMessages, storeInvalidMessage } from "@/lib/watch/invalidMessages"
import { createSampleRecords } from "@dev/samples/createSampleRecords"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { listStored, seedPerson, seedPurchase, seedRecords } from "@test/support/seed"

import { deleteAllData } from "./deleteAllData"
import { loadSettings, updateSettings } from "./store"

let services: TestServices

beforeEach(async () => {
  services = await createTestServices()
  await services.imageStore.writeBase64("dana.jpg", "AAAA")
  await seedPerson(services, { id: "seeded", name: "Dana", photoUri: "dana.jpg" })
})

test("empties every table", async () => {
  await seedRecords(services, createSampleRecords(services.clock.getNow(), "sketch.png"))
  await deleteAllData(services)

  for (const table of TABLE_NAMES) expect(await listStored(services, table)).toEqual([])
})

test("deletes every image, including one that no record refers to", async () => {
  await services.imageStore.writeBase64("orphan.jpg", "AAAA")
  await deleteAllData(services)

  expect(await services.imageStore.list()).toEqual([])
})

test("deletes the stored drafts", async () => {
  const values = { ...EMPTY_CAPTURE_VALUES, name: "Teo" }
  saveDraft(services, { id: "draft", metAt: 0, place: EMPTY_PLACE_DETAILS, values })
  await deleteAllData(services)
  await loadDrafts(services)

  expect(useDraftStore.getState().drafts).toEqual([])
})

test("ends a pending Undo", async () => {
  await deletePeople(services, ["seeded"])
  await deleteAllData(services)
  await undoDeletion(services)

  expect(await listStored(services, "people")).toEqual([])
})

test("forgets the last backup", async () => {
  await updateBackupHistory(services, { lastBackupAt: 1 })
  await deleteAllData(services)

  expect(useBackupHistoryStore.getState().history?.lastBackupAt).toBeNull()
})

test("deletes the temporary copy of a backup", async () => {
  await services.documentTransfer.createJsonFile("backup.json")
  await deleteAllData(services)

  expect(services.documentTransfer.temporaryFiles.size).toBe(0)
})

test("deletes invalid watch messages", async () => {
  const message = { payload: "Teo", reason: "Not JSON", receivedAt: 0 }
  await writeRecords(services, writer => storeInvalidMessage(writer, message))
  await deleteAllData(services)

  expect(await readRecords(services, listInvalidMessages)).toEqual([])
})

test("keeps processed event ids", async () => {
  await writeRecords(services, writer => writer.claimEvent("event", 0))
  await deleteAllData(services)

  expect(await writeRecords(services, writer => writer.claimEvent("event", 0))).toBe(false)
})

test("keeps the purchase", async () => {
  await seedPurchase(services)
  await deleteAllData(services)
  await loadEntitlement(services)

  expect(useEntitlementStore.getState().unlimited).toBe(true)
})

test("keeps the lock on", async () => {
  await updateSettings(services, { lockEnabled: true })
  await deleteAllData(services)

  expect((await loadSettings(services)).lockEnabled).toBe(true)
})

test("a failed transaction keeps the people and their images", async () => {
  services.database.shouldFail = sql => sql === "DELETE FROM places"
  await expect(deleteAllData(services)).rejects.toThrow("SQLITE_FULL")

  expect(await listStored(services, "people")).toHaveLength(1)
  expect(await services.imageStore.list()).toEqual(["dana.jpg"])
})
