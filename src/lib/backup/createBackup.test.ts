import { buildPerson } from "@dev/samples/buildPerson"
import {
  BACKUP_V1_TEXT,
  createBackupText,
  restoreContent,
  SILENT_TASK,
} from "@test/fixtures/backups"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { listStored, seedPurchase, seedRecords } from "@test/support/seed"

import { clearBackupHistory, loadBackupHistory, useBackupHistoryStore } from "./backupHistory"
import { createBackup } from "./createBackup"

let services: TestServices

beforeEach(async () => {
  services = await createTestServices()
  await restoreContent(services, BACKUP_V1_TEXT)
  await clearBackupHistory(services)
})

async function readLastBackupAt() {
  await loadBackupHistory(services)
  return useBackupHistoryStore.getState().history?.lastBackupAt
}

test("names the file after the local date and time", async () => {
  services.clock.setNow(Date.UTC(2027, 0, 13, 9, 5))
  await createBackup(services, SILENT_TASK)
  expect(services.documentTransfer.sharedFiles[0].name).toBe("namepeg-backup-2027-01-13-0905.json")
})

test("writes times as ISO 8601 strings", async () => {
  const { people } = JSON.parse(await createBackupText(services))
  expect(people[0].metAt).toBe("2026-12-11T18:30:00.000Z")
})

test("leaves the entitlement out", async () => {
  await seedPurchase(services)
  expect(await createBackupText(services)).not.toMatch(/unlimited|receiptRef/)
})

test("deletes the file after sharing it", async () => {
  await createBackup(services, SILENT_TASK)
  expect(services.documentTransfer.temporaryFiles.size).toBe(0)
})

test("stores the time of the backup", async () => {
  const { exportedAt } = JSON.parse(await createBackupText(services))
  expect(await readLastBackupAt()).toBe(Date.parse(exportedAt))
})

test("reports progress that only rises, up to 1", async () => {
  const fractions: number[] = []
  await createBackup(services, { ...SILENT_TASK, onProgress: fraction => fractions.push(fraction) })
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b))
  expect(fractions.at(-1)).toBe(1)
})

test("a cancelled backup leaves no file and no date", async () => {
  const controller = new AbortController()
  const task = { signal: controller.signal, onProgress: () => controller.abort() }

  await expect(createBackup(services, task)).rejects.toMatchObject({ name: "AbortError" })

  expect(services.documentTransfer.sharedFiles).toEqual([])
  expect(services.documentTransfer.temporaryFiles.size).toBe(0)
  expect(await readLastBackupAt()).toBeNull()
})

test("a full disk leaves no file and no date", async () => {
  services.documentTransfer.isFull = true
  await expect(createBackup(services, SILENT_TASK)).rejects.toThrow("the disk is full")
  expect(services.documentTransfer.temporaryFiles.size).toBe(0)
  expect(await readLastBackupAt()).toBeNull()
})

test("counts images that are missing from the device", async () => {
  services.imageStore.files.clear()
  expect(await createBackup(services, SILENT_TASK)).toEqual({ missingImageCount: 3 })
})

test("a person whose image and folder are gone still restores", async () => {
  const fields = { id: "dana", name: "Dana", metAt: 0 }
  const person = buildPerson({ ...fields, photoUri: "gone.jpg", folderIds: ["gone"] })
  await seedRecords(services, { people: [person] })

  await restoreContent(services, await createBackupText(services))

  expect(await listStored(services, "people")).toContainEqual(buildPerson(fields))
})
