import { removeUnusedImages } from "@/lib/images/removeUnusedImages"
import { removeUnusedPlaces } from "@/lib/places/removeUnusedPlaces"
import { writeRecords } from "@/lib/records/access"
import { getRecordKey } from "@/lib/records/tables"
import type { Services } from "@/services"

import { usePendingDeletionStore, type DeletedRecords } from "./pendingDeletion"

const DEPENDENT_TABLES = ["encounters", "followUps", "quizStats", "reminderPlans"] as const

/** Deletes people with all their records. Their images remain until `finalizeDeletion`. */
export async function deletePeople(services: Services, personIds: string[]) {
  await finalizeDeletion(services)
  const records = await writeRecords(services, async (writer): Promise<DeletedRecords> => {
    const people = await writer.listWhere("people", "id", personIds)
    const dependents = {
      encounters: await writer.listWhere("encounters", "personId", personIds),
      followUps: await writer.listWhere("followUps", "personId", personIds),
      quizStats: await writer.listWhere("quizStats", "personId", personIds),
      reminderPlans: await writer.listWhere("reminderPlans", "personId", personIds),
    }
    const placeIds = [...people, ...dependents.encounters].map(meeting => meeting.placeId)
    const places = await writer.listWhere("places", "id", placeIds)

    for (const table of DEPENDENT_TABLES) {
      const keys = dependents[table].map(record => getRecordKey(table, record))
      await writer.remove(table, keys)
    }
    await writer.remove("people", personIds)
    await removeUnusedPlaces(writer, placeIds)
    return { people, places, ...dependents }
  })
  usePendingDeletionStore.setState({ records })
  return records
}

/** Restores the last deletion, whatever the free limit. Does nothing once it is final. */
export async function undoDeletion(services: Services) {
  const { records } = usePendingDeletionStore.getState()
  if (!records) return
  await writeRecords(services, async writer => {
    const existingFolderIds = new Set((await writer.list("folders")).map(folder => folder.id))
    const people = records.people.map(person => ({
      ...person,
      folderIds: person.folderIds.filter(folderId => existingFolderIds.has(folderId)),
    }))
    await writer.putAll({ ...records, people })
  })
  usePendingDeletionStore.setState({ records: null })
}

/** Ends the Undo offer and deletes the images that it held. */
export async function finalizeDeletion(services: Services) {
  const { records } = usePendingDeletionStore.getState()
  if (!records) return
  usePendingDeletionStore.setState({ records: null })
  const fileNames = records.people.flatMap(person => [person.photoUri, person.sketchUri])
  await removeUnusedImages(services, fileNames)
}
