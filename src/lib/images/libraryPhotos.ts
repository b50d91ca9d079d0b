import { saveDraft, useDraftStore } from "@/lib/capture/drafts"
import { EMPTY_CAPTURE_VALUES } from "@/lib/capture/form"
import { updatePerson } from "@/lib/people/updatePerson"
import { EMPTY_PLACE_DETAILS } from "@/lib/places/placeDetails"
import { readRecords } from "@/lib/records/access"
import type { Services } from "@/services"

import { storePhoto } from "./pictures"
import { removeUnusedImages } from "./removeUnusedImages"

/** Holds the owner's id while the picker is open, because Android may kill the app behind it. */
const OWNER_STORAGE_KEY = "photoPickerOwnerId"

/** Resolves to the file name of the stored photo, or to null when the user cancels. */
export async function pickLibraryPhoto(services: Services, ownerId: string | null) {
  const { keyValueStore, photoSource } = services
  await keyValueStore.setItem(OWNER_STORAGE_KEY, ownerId ?? services.host.createUuid())
  const sourceUri = await photoSource
    .pickPhoto()
    .finally(() => keyValueStore.removeItem(OWNER_STORAGE_KEY))
  return sourceUri === null ? null : storePhoto(services, sourceUri)
}

/** Gives a photo that was picked while the process was dead to its person or draft. */
export async function recoverPickedPhoto(services: Services) {
  const ownerId = await services.keyValueStore.getItem(OWNER_STORAGE_KEY)
  if (ownerId === null) return
  await services.keyValueStore.removeItem(OWNER_STORAGE_KEY)
  const sourceUri = await services.photoSource.getPendingPhoto()
  if (sourceUri === null) return

  const photoUri = await storePhoto(services, sourceUri)
  const person = await readRecords(services, reader => reader.get("people", ownerId))
  if (person) return updatePerson(services, person.id, { photoUri })

  const draft = useDraftStore.getState().drafts.find(({ id }) => id === ownerId) ?? {
    id: ownerId,
    metAt: services.clock.getNow(),
    place: EMPTY_PLACE_DETAILS,
    values: EMPTY_CAPTURE_VALUES,
  }
  saveDraft(services, { ...draft, values: { ...draft.values, photoUri } })
  await removeUnusedImages(services, [draft.values.photoUri])
}
