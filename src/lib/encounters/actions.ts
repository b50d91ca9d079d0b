import { attachDetection, type PlaceDetection } from "@/lib/places/detectPlace"
import type { PlaceDetails } from "@/lib/places/placeDetails"
import { removeUnusedPlaces } from "@/lib/places/removeUnusedPlaces"
import { putMeetingPlace } from "@/lib/places/updatePersonPlace"
import { writeRecords } from "@/lib/records/access"
import type { RecordWriter } from "@/lib/records/RecordWriter"
import type { Encounter } from "@/lib/records/types"
import type { Services } from "@/services"

import { encounterSchema } from "./schema"

type EncounterFields = Pick<Encounter, "personId"> & Partial<Encounter>

/** Validates and writes an encounter with a new place of its own. */
export async function putEncounter(
  { clock, host }: Services,
  writer: RecordWriter,
  fields: EncounterFields,
  placeDetails: PlaceDetails
) {
  const now = clock.getNow()
  const place = { ...placeDetails, id: host.createUuid(), updatedAt: now }
  const encounter = encounterSchema.validateSync({
    id: host.createUuid(),
    metAt: now,
    ...fields,
    placeId: place.id,
    updatedAt: now,
  })
  await writer.putAll({ places: [place], encounters: [encounter] })
  return encounter
}

/** Records another meeting at once, with the place known so far. Uses no free slot. */
export async function addEncounter(
  services: Services,
  personId: string,
  detection: PlaceDetection
) {
  const encounter = await writeRecords(services, writer =>
    putEncounter(services, writer, { personId }, detection.getState().place)
  )
  attachDetection(services, detection, encounter.placeId)
  return encounter
}

/** An undefined `placeLabel` is kept, and a null one is removed. */
export function updateEncounter(
  services: Services,
  encounterId: string,
  { note, placeLabel }: { note: string | null; placeLabel?: string | null }
) {
  return writeRecords(services, async writer => {
    const encounter = await writer.get("encounters", encounterId)
    if (!encounter) throw new Error(`No encounter with encounterId ${encounterId}`)
    const placeId = await putMeetingPlace(services, writer, encounter.placeId, {
      label: placeLabel,
    })
    const updatedAt = services.clock.getNow()
    await writer.put("encounters", [
      encounterSchema.validateSync({ ...encounter, note, placeId, updatedAt }),
    ])
  })
}

export function removeEncounter(services: Services, encounterId: string) {
  return writeRecords(services, async writer => {
    const encounter = await writer.get("encounters", encounterId)
    if (!encounter) return
    await writer.remove("encounters", [encounterId])
    await removeUnusedPlaces(writer, [encounter.placeId])
  })
}
