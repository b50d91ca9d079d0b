import { uniq } from "es-toolkit/array/uniq"

import { getFolderNameKey } from "@/lib/folders/schema"
import { getRecordKey } from "@/lib/records/tables"
import type { Folder, RecordLists, Records, RecordTypes, TableName } from "@/lib/records/types"

/** Keeps the newest record of each key, in the order of first appearance. A tie keeps the first. */
function keepNewest<Item extends { updatedAt: number }>(
  records: Item[],
  getKey: (record: Item) => string
) {
  const recordsByKey = new Map<string, Item>()
  for (const record of records) {
    const keptRecord = recordsByKey.get(getKey(record))
    if (!keptRecord || record.updatedAt > keptRecord.updatedAt) {
      recordsByKey.set(getKey(record), record)
    }
  }
  return [...recordsByKey.values()]
}

/** Keeps the first folder of each name, and maps every folder's id to the one that stands for it. */
function unifyFolders(folders: Folder[]) {
  const foldersByNameKey = new Map<string, Folder>()
  const keptFolderIds = new Map<string, string>()
  for (const folder of folders) {
    const nameKey = getFolderNameKey(folder.name)
    const keptFolder = foldersByNameKey.get(nameKey) ?? folder
    foldersByNameKey.set(nameKey, keptFolder)
    keptFolderIds.set(folder.id, keptFolder.id)
  }
  return { folders: [...foldersByNameKey.values()], keptFolderIds }
}

/** Returns every record that the device has after a merge. People are never matched by name. */
export function mergeRecords(current: Records, incoming: RecordLists): RecordLists {
  function mergeTable<Table extends TableName>(table: Table) {
    const incomingRecords: RecordTypes[Table][] = incoming[table]
    const records = [...current[table].values(), ...incomingRecords]
    return keepNewest(records, record => getRecordKey(table, record))
  }

  const { folders, keptFolderIds } = unifyFolders(mergeTable("folders"))
  const people = mergeTable("people").map(person => ({
    ...person,
    folderIds: uniq(person.folderIds.flatMap(folderId => keptFolderIds.get(folderId) ?? [])),
  }))
  const encounters = mergeTable("encounters")
  const usedPlaceIds = new Set([...people, ...encounters].map(meeting => meeting.placeId))
  return {
    folders,
    people,
    encounters,
    places: mergeTable("places").filter(place => usedPlaceIds.has(place.id)),
    reminderPlans: keepNewest(mergeTable("reminderPlans"), plan => plan.personId),
    quizStats: mergeTable("quizStats"),
    followUps: mergeTable("followUps"),
  }
}
