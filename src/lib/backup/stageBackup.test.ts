import { omit } from "es-toolkit/object"

import { TABLE_NAMES } from "@/lib/records/tables"
import {
  BACKUP_V1_TEXT,
  editBackup,
  readNotebook,
  restoreContent,
  SILENT_TASK,
  stageContent,
} from "@test/fixtures/backups"
import { createTestServices } from "@test/support/createTestServices"

import { discardBackup, stageBackup } from "./stageBackup"

const EXPORTED_AT = Date.UTC(2027, 0, 9, 18, 30)

async function readRestored(content: string) {
  const services = await createTestServices()
  await restoreContent(services, content)
  return readNotebook(services)
}

async function stageRecords(content: string) {
  return (await stageContent(await createTestServices(), content)).records
}

function escapeNonAscii(text: string) {
  const toEscape = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`
  return text.replace(/[\u0080-\uffff]/g, toEscape).replaceAll("/", "\\/")
}

test.each([
  ["without whitespace", editBackup(() => {})],
  ["with a BOM", `\ufeff${BACKUP_V1_TEXT}`],
  ["with CRLF", BACKUP_V1_TEXT.replaceAll("\n", "\r\n")],
  ["with escaped characters", escapeNonAscii(BACKUP_V1_TEXT)],
  [
    "with its keys reversed",
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(BACKUP_V1_TEXT)).reverse())),
  ],
  [
    "without its null fields",
    JSON.stringify(JSON.parse(BACKUP_V1_TEXT), (_key, value) => value ?? undefined),
  ],
  ["with a space in its times", BACKUP_V1_TEXT.replaceAll("T18:30", " 18:30")],
  ["with times in another zone", BACKUP_V1_TEXT.replaceAll("18:30:00.000Z", "20:30+0200")],
  [
    "with unknown fields",
    editBackup(backup => {
      backup.extra = { people: [1], schemaVersion: 9 }
      backup.people[0].extra = [{ name: 1 }]
      backup.settings.extra = true
    }),
  ],
])("a backup %s gives the same result as the original", async (_description, content) => {
  expect(await readRestored(content)).toEqual(await readRestored(BACKUP_V1_TEXT))
})

test("a file that arrives one byte at a time gives the same people", async () => {
  const bytes = new TextEncoder().encode(BACKUP_V1_TEXT)
  let offset = 0
  const read = async () => bytes.subarray(offset, ++offset)
  const file = { byteCount: bytes.length, read, remove: async () => {} }

  const { records } = await stageBackup(await createTestServices(), file, SILENT_TASK)

  const expectedNames = ["Inés Roldán", "Orla O’Dwyer", "森田葵", "किरण", "Sam"]
  expect(records.people.map(person => person.name)).toEqual(expectedNames)
})

test("absent and null collections are empty", async () => {
  const content = '{"schemaVersion":1,"exportedAt":"2027-01-09T18:30:00Z","people":null}'
  expect(await stageRecords(content)).toEqual(
    Object.fromEntries(TABLE_NAMES.map(table => [table, []]))
  )
})

describe("a file without the fields that the app added", () => {
  const content = editBackup(backup => {
    delete backup.encounters
    for (const table of ["places", "folders", "reminderPlans", "quizStats", "followUps"]) {
      backup[table] = backup[table].map((entry: Record<string, unknown>) =>
        omit(entry, ["updatedAt", "startedAt", "hasTime"])
      )
    }
  })

  test("dates its records at the export", async () => {
    expect((await stageRecords(content)).places[0].updatedAt).toBe(EXPORTED_AT)
  })

  test("starts a plan when its person was added", async () => {
    const { people, reminderPlans } = await stageRecords(content)
    expect(reminderPlans[1].startedAt).toBe(people[1].createdAt)
  })

  test("shows the time of a follow-up", async () => {
    expect((await stageRecords(content)).followUps[0].hasTime).toBe(true)
  })
})

test("null takes the default of a field that cannot be null", async () => {
  const nulls = { hookSource: null, folderIds: null, contactSaved: null }
  const { people } = await stageRecords(editBackup(({ people }) => Object.assign(people[0], nulls)))
  expect(people[0]).toMatchObject({ hookSource: "manual", folderIds: [], contactSaved: false })
})

test("a follow-up with an empty label gets one", async () => {
  const { followUps } = await stageRecords(editBackup(backup => (backup.followUps[0].label = "")))
  expect(followUps[0].label).toBe("Follow up")
})

test("two plans of one person become one with all their offsets", async () => {
  const content = editBackup(({ reminderPlans: [first, second] }) => {
    second.personId = first.personId
  })
  const { reminderPlans } = await stageRecords(content)
  expect(reminderPlans.map(plan => plan.offsetsMin)).toEqual([[60, 1440, 10080, 43200]])
})

test("a file name in the backup is never used as a path", async () => {
  const services = await createTestServices()
  await stageContent(services, BACKUP_V1_TEXT.replaceAll("photo-1.jpg", "../SQLite/namepeg.db"))
  const jpegName = expect.stringMatching(/^[\da-f-]{36}\.jpg$/)
  const pngName = expect.stringMatching(/^[\da-f-]{36}\.png$/)
  expect(await services.imageStore.list()).toEqual([jpegName, pngName, jpegName])
})

test("deletes the picked copy", async () => {
  const services = await createTestServices()
  await stageContent(services, BACKUP_V1_TEXT)
  expect(services.documentTransfer.temporaryFiles.size).toBe(0)
})

test("discarding deletes the staged images", async () => {
  const services = await createTestServices()
  await discardBackup(services, await stageContent(services, BACKUP_V1_TEXT))
  expect(await services.imageStore.list()).toEqual([])
})

test("cancelling deletes the staged images", async () => {
  const services = await createTestServices()
  const controller = new AbortController()
  const task = { signal: controller.signal, onProgress: () => controller.abort() }

  const staging = stageContent(services, BACKUP_V1_TEXT, task)

  await expect(staging).rejects.toMatchObject({ name: "AbortError" })
  expect(await services.imageStore.list()).toEqual([])
})
