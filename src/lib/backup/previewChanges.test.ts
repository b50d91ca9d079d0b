import { mapValues } from "es-toolkit/object"

import { indexRecords } from "@/lib/records/RecordReader"
import { buildPerson } from "@dev/samples/buildPerson"

import { previewChanges } from "./previewChanges"
import type { RestoreMode } from "./restoreBackup"

function buildPeople(updatedAtById: Record<string, number>) {
  return Object.entries(updatedAtById).map(([id, updatedAt]) =>
    buildPerson({ id, name: id, metAt: 0, updatedAt })
  )
}

function previewIds(mode: RestoreMode) {
  const current = buildPeople({ deviceOnly: 1, same: 1, olderInBackup: 2, newerInBackup: 1 })
  const incoming = buildPeople({ backupOnly: 1, same: 1, olderInBackup: 1, newerInBackup: 2 })
  const changes = previewChanges(indexRecords("people", current), incoming, mode)
  return mapValues(changes, people => people.map(person => person.id))
}

test("Merge removes no one and updates only from newer records", () => {
  expect(previewIds("merge")).toEqual({
    added: ["backupOnly"],
    updated: ["newerInBackup"],
    unchanged: ["deviceOnly", "same", "olderInBackup"],
    removed: [],
  })
})

test("Replace removes whoever is not in the backup and takes older records too", () => {
  expect(previewIds("replace")).toEqual({
    added: ["backupOnly"],
    updated: ["olderInBackup", "newerInBackup"],
    unchanged: ["same"],
    removed: ["deviceOnly"],
  })
})
