import { EMPTY_PLACE_DETAILS, type PlaceDetails } from "@/lib/places/placeDetails"
import { FreeLimitError, readRemainingSlots } from "@/lib/purchase/freeLimit"
import { writeRecords } from "@/lib/records/access"
import type { RecordWriter } from "@/lib/records/RecordWriter"
import type { Person, Place, ReminderPlan } from "@/lib/records/types"
import { useSettingsStore } from "@/lib/settings/store"
import type { Services } from "@/services"

import { finalizeDeletion } from "./deletePeople"
import { personSchema } from "./schema"

export type NewPerson = Pick<Person, "name"> &
  Partial<Omit<Person, "placeId">> & { place?: PlaceDetails }

/** Saves people added on this device, all or none. Throws `FreeLimitError` past the limit. */
export async function addPeople(services: Services, newPeople: NewPerson[]) {
  const people = await writeRecords(services, async writer => {
    const remainingCount = await readRemainingSlots(writer)
    if (newPeople.length > remainingCount) {
      throw new FreeLimitError(newPeople.length, remainingCount)
    }
    return insertPeople(services, writer, newPeople)
  })
  // Undo ignores the free limit, so it must not outlive a save that used the freed slot.
  await finalizeDeletion(services)
  return people
}

/** Validates and writes people, each with their own place and the default reminder plan. */
export async function insertPeople(
  services: Services,
  writer: RecordWriter,
  newPeople: NewPerson[]
) {
  const { host, clock } = services
  const now = clock.getNow()
  const { defaultOffsetsMin, defaultMode } = useSettingsStore.getState()
  const chosenFolderIds = newPeople.flatMap(person => person.folderIds ?? [])
  const folders = await writer.listWhere("folders", "id", chosenFolderIds)
  const existingFolderIds = new Set(folders.map(folder => folder.id))
  const people: Person[] = []
  const places: Place[] = []
  const reminderPlans: ReminderPlan[] = []

  for (const { place = EMPTY_PLACE_DETAILS, folderIds = [], ...fields } of newPeople) {
    const placeId = host.createUuid()
    const person = personSchema.validateSync({
      id: host.createUuid(),
      metAt: now,
      createdOn: host.deviceType,
      createdAt: now,
      updatedAt: now,
      ...fields,
      placeId,
      folderIds: folderIds.filter(folderId => existingFolderIds.has(folderId)),
    })
    people.push(person)
    places.push({ ...place, id: placeId, updatedAt: now })
    reminderPlans.push({
      id: host.createUuid(),
      personId: person.id,
      offsetsMin: defaultOffsetsMin,
      mode: defaultMode,
      startedAt: now,
      updatedAt: now,
    })
  }

  await writer.putAll({ places, people, reminderPlans })
  return people
}
