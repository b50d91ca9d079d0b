import { attachDetection, type PlaceDetection } from "@/lib/places/detectPlace"
import { applyTypedLabel, EMPTY_PLACE_DETAILS, type PlaceDetails } from "@/lib/places/placeDetails"
import { removeUnusedPlaces } from "@/lib/places/removeUnusedPlaces"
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

export function updateEncounter(
  services: Services,
  encounterId: string,
  { note, placeLabel }: { note: string | null; placeLabel: string | null }
) {
  return writeRecords(services, async writer => {
    const encounter = await writer.get("encounters", encounterId)
    if (!encounter) throw new Error(`No encounter with encounterId ${encounterId}`)
    const place = (await writer.get("places", encounter.placeId)) ?? EMPTY_PLACE_DETAILS
    const placeDetails = applyTypedLabel(place, placeLabel)
    if (placeDetails === place) {
      // The place keeps its id, so that a fix that is still on its way finds it.
      const updatedAt = services.clock.getNow()
      return writer.put("encounters", [
        encounterSchema.validateSync({ ...encounter, note, updatedAt }),
      ])
    }
    await putEncounter(services, writer, { ...encounter, note }, placeDetails)
    await removeUnusedPlaces(writer, [encounter.placeId])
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
