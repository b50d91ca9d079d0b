import { getFolderNameKey } from "@/lib/folders/schema"
import { getRecordKey, TABLE_NAMES, TABLES } from "@/lib/records/tables"
import type { RecordLists, TableName } from "@/lib/records/types"

import { InvalidBackupError } from "./errors"

type KeySet = { has(key: string): boolean }

function checkUnique(keys: string[], table: TableName, field: string) {
  const seenKeys = new Set<string>()
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key)) {
      throw new InvalidBackupError({ kind: "duplicate", path: `${table}[${index}].${field}` })
    }
    seenKeys.add(key)
  }
}

function checkReference(key: string | null, targets: KeySet, path: string) {
  if (key !== null && !targets.has(key)) {
    throw new InvalidBackupError({ kind: "brokenReference", path })
  }
}

function collectIds(records: { id: string }[]) {
  return new Set(records.map(record => record.id))
}

/** Throws `InvalidBackupError` for the first duplicate or broken reference. */
export function checkIntegrity(lists: RecordLists, imageFileNames: KeySet) {
  for (const table of TABLE_NAMES) {
    const keys = lists[table].map(record => getRecordKey(table, record))
    checkUnique(keys, table, TABLES[table].keyColumn)
  }
  const folderNameKeys = lists.folders.map(folder => getFolderNameKey(folder.name))
  checkUnique(folderNameKeys, "folders", "name")

  const folderIds = collectIds(lists.folders)
  for (const [index, person] of lists.people.entries()) {
    checkReference(person.photoUri, imageFileNames, `people[${index}].photoUri`)
    checkReference(person.sketchUri, imageFileNames, `people[${index}].sketchUri`)
    for (const folderId of person.folderIds) {
      checkReference(folderId, folderIds, `people[${index}].folderIds`)
    }
  }

  const placeIds = collectIds(lists.places)
  for (const table of ["people", "encounters"] as const) {
    for (const [index, { placeId }] of lists[table].entries()) {
      checkReference(placeId, placeIds, `${table}[${index}].placeId`)
    }
  }

  const personIds = collectIds(lists.people)
  for (const table of ["reminderPlans", "quizStats", "followUps", "encounters"] as const) {
    for (const [index, { personId }] of lists[table].entries()) {
      checkReference(personId, personIds, `${table}[${index}].personId`)
    }
  }
}
