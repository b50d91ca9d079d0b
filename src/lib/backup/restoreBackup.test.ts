import { deletePeople, undoDeletion } from "@/lib/people/deletePeople"
import { loadEntitlement, useEntitlementStore } from "@/lib/purchase/entitlement"
import { loadSettings, updateSettings } from "@/lib/settings/store"
import { FakeDatabase } from "@test/fakes/FakeDatabase"
import {
  BACKUP_V1_TEXT,
  editBackup,
  readNotebook,
  restoreContent,
  stageContent,
} from "@test/fixtures/backups"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { listStored, listStoredNames, seedPerson } from "@test/support/seed"

import { restoreBackup, type RestoreMode } from "./restoreBackup"
import { applyStagedSettings } from "./stagedSettings"

const LATER = "2028-01-01T00:00:00Z"

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation(() => {})
})

/** A device that has one person, with a photo. */
async function createUsedServices() {
  const services = await createTestServices()
  await services.imageStore.writeBase64("dana.jpg", "ZGFuYQ==")
  await seedPerson(services, { id: "dana", name: "Dana", photoUri: "dana.jpg" })
  return services
}

async function relaunch(services: TestServices) {
  // SQLite rolls back a killed process's transaction on open. sql.js cannot export in that state.
  services.database.shouldFail = () => false
  await services.database.execute("ROLLBACK").catch(() => undefined)
  services.database = await FakeDatabase.open(services.database.exportBytes())
  await applyStagedSettings(services)
}

async function readDevice(services: TestServices) {
  return { notebook: await readNotebook(services), settings: await loadSettings(services) }
}

/** Lists the statements that a restore runs, up to its commit. */
async function listStatements(mode: RestoreMode) {
  const services = await createUsedServices()
  const statements: string[] = []
  services.database.shouldFail = sql => statements.push(sql) < 0
  await restoreContent(services, BACKUP_V1_TEXT, mode)
  return statements.slice(0, statements.indexOf("COMMIT") + 1)
}

describe.each(["merge", "replace"] as const)("%s", mode => {
  test.each([
    ["a failure", (index: number, failingIndex: number) => index === failingIndex],
    // After a kill nothing else runs, neither the rollback nor the cleanup.
    ["a kill", (index: number, failingIndex: number) => index >= failingIndex],
  ])("%s at each statement leaves the old data whole", async (_description, isFailing) => {
    const statements = await listStatements(mode)
    expect(statements.filter(sql => sql.startsWith("INSERT INTO"))).toHaveLength(7)

    for (const failingIndex of statements.keys()) {
      const services = await createUsedServices()
      const expectedDevice = await readDevice(services)
      let index = 0
      services.database.shouldFail = () => isFailing(index++, failingIndex)

      await expect(restoreContent(services, BACKUP_V1_TEXT, mode)).rejects.toThrow("SQLITE_FULL")

      await relaunch(services)
      expect(await readDevice(services)).toEqual(expectedDevice)
    }
  })

  test.each([0, 1, 2])("a full disk at image %i leaves the old data whole", async failingIndex => {
    const services = await createUsedServices()
    const expectedDevice = await readDevice(services)
    const { files } = services.imageStore
    jest.spyOn(services.imageStore, "writeBase64").mockImplementation(async (fileName, base64) => {
      files.set(fileName, base64)
      if (files.size === failingIndex + 2) throw new Error("The disk is full")
    })

    await expect(restoreContent(services, BACKUP_V1_TEXT, mode)).rejects.toThrow("disk is full")

    await relaunch(services)
    expect(await readDevice(services)).toEqual(expectedDevice)
    expect([...files.keys()]).toEqual(["dana.jpg"])
  })

  test("ends a pending Undo", async () => {
    const services = await createUsedServices()
    await deletePeople(services, ["dana"])
    await restoreContent(services, BACKUP_V1_TEXT, mode)
    await undoDeletion(services)
    expect(await listStoredNames(services)).not.toContain("Dana")
  })
})

test("a failed commit deletes the staged images", async () => {
  const services = await createUsedServices()
  services.database.failWrites()
  await expect(restoreContent(services, BACKUP_V1_TEXT)).rejects.toThrow("SQLITE_FULL")
  expect(await services.imageStore.list()).toEqual(["dana.jpg"])
})

test("nothing is committed once a staged image has disappeared", async () => {
  const services = await createUsedServices()
  const backup = await stageContent(services, BACKUP_V1_TEXT)
  await services.imageStore.remove(backup.stagedFileNames[0])
  await expect(restoreBackup(services, backup, "replace")).rejects.toThrow("no longer exists")
  expect(await listStoredNames(services)).toEqual(["Dana"])
})

describe("Replace", () => {
  test("removes the old people and their images", async () => {
    const services = await createUsedServices()
    await restoreContent(services, BACKUP_V1_TEXT)
    expect(await listStoredNames(services)).not.toContain("Dana")
    expect(await services.imageStore.list()).not.toContain("dana.jpg")
  })

  test("restores the settings but for the lock and notification privacy", async () => {
    const services = await createUsedServices()
    await restoreContent(services, BACKUP_V1_TEXT)
    expect(await loadSettings(services)).toMatchObject({
      defaultMode: "show",
      lockEnabled: false,
      hideOnLockScreen: true,
    })
  })

  test("applies at the next launch the settings that it could not store", async () => {
    const services = await createUsedServices()
    services.keyValueStore.isFull = true
    await restoreContent(services, BACKUP_V1_TEXT)
    services.keyValueStore.isFull = false
    await relaunch(services)
    expect((await loadSettings(services)).defaultMode).toBe("show")
  })

  test("applies the settings only once", async () => {
    const services = await createUsedServices()
    await restoreContent(services, BACKUP_V1_TEXT)
    await updateSettings(services, { defaultMode: "quiz" })
    await relaunch(services)
    expect((await loadSettings(services)).defaultMode).toBe("quiz")
  })

  test("never grants the entitlement", async () => {
    const services = await createUsedServices()
    const content = editBackup(backup => (backup.entitlement = { unlimited: true }))
    await restoreContent(services, content)
    await loadEntitlement(services)
    expect(useEntitlementStore.getState().unlimited).toBe(false)
  })
})

describe("Merge", () => {
  let services: TestServices

  beforeEach(async () => {
    services = await createTestServices()
    await restoreContent(services, BACKUP_V1_TEXT, "merge")
  })

  const mergeEdited = (edit: Parameters<typeof editBackup>[0]) =>
    restoreContent(services, editBackup(edit), "merge")

  test("of the same backup three times gives 5 people and 3 images", async () => {
    await restoreContent(services, BACKUP_V1_TEXT, "merge")
    await restoreContent(services, BACKUP_V1_TEXT, "merge")
    expect(await listStoredNames(services)).toHaveLength(5)
    expect(await services.imageStore.list()).toHaveLength(3)
  })

  test("takes a record that is newer in the backup", async () => {
    await mergeEdited(({ people }) => Object.assign(people[4], { name: "Sami", updatedAt: LATER }))
    expect(await listStoredNames(services)).toContain("Sami")
  })

  test("keeps a record that is newer on the device", async () => {
    await mergeEdited(({ people }) => Object.assign(people[4], { name: "Sami", updatedAt: LATER }))
    await restoreContent(services, BACKUP_V1_TEXT, "merge")
    expect(await listStoredNames(services)).toContain("Sami")
  })

  test("never matches people by name", async () => {
    await mergeEdited(({ people }) => (people[4].id = "another-sam"))
    expect((await listStoredNames(services)).filter(name => name === "Sam")).toHaveLength(2)
  })

  test("unifies folders with the same name", async () => {
    const folders = await listStored(services, "folders")
    await mergeEdited(backup => {
      backup.folders[0] = { ...backup.folders[0], id: "another-choir", name: "CHOIR" }
      for (const person of backup.people) person.folderIds = ["another-choir"]
      backup.people[4].id = "another-sam"
    })
    expect(await listStored(services, "folders")).toEqual(folders)
    const { people } = await readNotebook(services)
    expect(people.get("another-sam")?.folderIds).toEqual([folders[0].id])
  })

  test("keeps the members of a folder that takes the name of another", async () => {
    const [choir] = await listStored(services, "folders")
    await mergeEdited(backup => {
      backup.folders = [{ ...backup.folders[1], name: "Choir", updatedAt: LATER }]
      for (const person of backup.people) person.folderIds = []
    })
    expect(await listStored(services, "folders")).toEqual([choir])
    expect((await listStored(services, "people"))[0].folderIds).toEqual([choir.id])
  })

  test("keeps the newer of a person's two plans", async () => {
    await mergeEdited(({ reminderPlans }) =>
      Object.assign(reminderPlans[0], { id: "another-plan", updatedAt: LATER })
    )
    const plans = await listStored(services, "reminderPlans")
    expect(plans.map(plan => plan.id)).toEqual(["another-plan", expect.any(String)])
  })

  test("leaves no place that nobody refers to", async () => {
    await mergeEdited(({ people }) => Object.assign(people[1], { placeId: null, updatedAt: LATER }))
    const places = await listStored(services, "places")
    expect(places.map(place => place.label)).not.toContain("Night train")
  })

  test("keeps the device's settings", async () => {
    expect((await loadSettings(services)).defaultMode).toBe("quiz")
  })
})
