import { set } from "es-toolkit/compat"

import { BACKUP_V1_TEXT, editBackup, SILENT_TASK, stageContent } from "@test/fixtures/backups"
import { createTestServices } from "@test/support/createTestServices"

import { NewerBackupError, type BackupFault } from "./errors"
import { BYTES_PER_MB } from "./format"
import { stageBackup } from "./stageBackup"

const FIRST_PERSON_ID = JSON.parse(BACKUP_V1_TEXT).people[0].id

async function expectFault(content: string | Uint8Array, fault: BackupFault) {
  const services = await createTestServices()
  await expect(stageContent(services, content)).rejects.toMatchObject({ fault })
  expect(await services.imageStore.list()).toEqual([])
  expect(services.documentTransfer.temporaryFiles.size).toBe(0)
}

test.each<[string, string | Uint8Array, BackupFault["kind"]]>([
  ["no bytes", "", "empty"],
  ["only whitespace", " \n", "empty"],
  ["its last brace missing", BACKUP_V1_TEXT.trimEnd().slice(0, -1), "truncated"],
  ["its end inside a string", BACKUP_V1_TEXT.slice(0, 30), "truncated"],
  ["text after its end", `${BACKUP_V1_TEXT}{}`, "syntax"],
  ["another format", "%PDF-1.7", "syntax"],
  ["Latin-1 text", new Uint8Array(Buffer.from(BACKUP_V1_TEXT, "latin1")), "syntax"],
  ["an array at its root", "[]", "notBackup"],
  ["no schemaVersion", '{"name":"other app","people":7}', "notBackup"],
  ["a repeated collection", '{"schemaVersion":1,"people":[],"people":[]}', "duplicate"],
  ["a fault before its schemaVersion", '{"people":7,"schemaVersion":1}', "invalidValue"],
])("a file with %s is refused", (_description, content, kind) => expectFault(content, { kind }))

test.each<[string, unknown, BackupFault["kind"]]>([
  ["schemaVersion", "1", "invalidValue"],
  ["exportedAt", undefined, "missingValue"],
  ["settings", [], "invalidValue"],
  ["settings.defaultMode", "loud", "invalidValue"],
  ["people", { first: {} }, "invalidValue"],
  ["people[1]", null, "invalidValue"],
  ["people[1].name", "", "missingValue"],
  ["people[1].name", "  ", "invalidValue"],
  ["people[1].name", 7, "invalidValue"],
  ["people[1].name", "x".repeat(81), "tooLong"],
  ["people[1].contactSaved", "true", "invalidValue"],
  ["people[0].birthdayDay", 30, "invalidValue"],
  ["people[1].metAt", undefined, "missingValue"],
  ["people[1].metAt", 1799500000000, "invalidTime"],
  ["people[1].metAt", "2027-02-30T10:00:00Z", "invalidTime"],
  ["people[1].metAt", "2027-01-09T10:00:00", "invalidTime"],
  ["people[1].id", FIRST_PERSON_ID, "duplicate"],
  ["people[1].placeId", "unknown", "brokenReference"],
  ["people[1].folderIds", ["unknown"], "brokenReference"],
  ["people[1].photoUri", "unknown.jpg", "brokenReference"],
  ["people[1].sketchUri", "unknown.png", "brokenReference"],
  ["places[0].lat", "38.7", "invalidValue"],
  ["folders[1].name", "CHOIR", "duplicate"],
  ["reminderPlans[0].offsetsMin[1]", -5, "invalidValue"],
  ["reminderPlans[0].personId", "unknown", "brokenReference"],
  ["quizStats[1].personId", FIRST_PERSON_ID, "duplicate"],
  ["followUps[0].personId", "unknown", "brokenReference"],
  ["encounters[0].personId", "unknown", "brokenReference"],
  ["encounters[0].placeId", "unknown", "brokenReference"],
  ["images[1].fileName", "photo-1.jpg", "duplicate"],
  ["images[1]", { fileName: "a", base64: "AAA" }, "invalidImage"],
  ["images[1]", { fileName: "a", base64: "A=A!" }, "invalidImage"],
])("%s set to %j is refused as %s", (path, value, kind) =>
  expectFault(
    editBackup(backup => set(backup, path, value)),
    { kind, path }
  )
)

test("a newer schemaVersion is recognised after content that version 1 refuses", async () => {
  const content = '{"people":{"a":1},"images":[7],"schemaVersion":2}'
  await expect(stageContent(await createTestServices(), content)).rejects.toThrow(NewerBackupError)
})

test("an image one byte over 20 MB is refused", () => {
  const base64 = Buffer.alloc(20 * BYTES_PER_MB + 1).toString("base64")
  const content = editBackup(backup => (backup.images[1].base64 = base64))
  return expectFault(content, { kind: "imageTooLarge", limit: 20 })
})

test.each<[string, string, BackupFault]>([
  ['"people":[', "{},", { kind: "tooManyEntries", path: "people", limit: 100_000 }],
  ['"images":[{"base64":"', "AAAA", { kind: "imageTooLarge", limit: 20 }],
  ['"people":[{"note":"', "a", { kind: "entryTooLarge", limit: 32 }],
  ['"extra":', "[", { kind: "tooDeep", limit: 32 }],
])("an endless file that starts %s is refused with its limit", async (start, unit, fault) => {
  const encoder = new TextEncoder()
  const firstChunks = [encoder.encode(`{"schemaVersion":1,${start}`)]
  const repeatedChunk = encoder.encode(unit.repeat(50_000))
  const read = async () => firstChunks.shift() ?? repeatedChunk
  const file = { byteCount: Infinity, read, remove: async () => {} }

  const staging = stageBackup(await createTestServices(), file, SILENT_TASK)

  await expect(staging).rejects.toMatchObject({ fault })
})
