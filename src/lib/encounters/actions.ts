import { attachDetection, type PlaceDetection } from "@/lib/places/detectPlace"
import { applyTypedLabel } from "@/lib/places/placeDetails"
import { removeUnusedPlaces } from "@/lib/places/removeUnusedPlaces"
import { writeRecords } from "@/lib/records/access"
import type { Services } from "@/services"

import { encounterSchema } from "./schema"

type NewEncounter = {
  personId: string
  detection: PlaceDetection
  metAt?: number | null
  placeLabel?: string | null
  note?: string | null
}

/** Records another meeting at once, with the place known so far. Uses no free slot. */
export async function addEncounter(services: Services, newEncounter: NewEncounter) {
  const { personId, detection, metAt, placeLabel = null, note } = newEncounter
  const now = services.clock.getNow()
  const placeDetails = applyTypedLabel(detection.getState().place, placeLabel)
  const place = { ...placeDetails, id: services.host.createUuid(), updatedAt: now }
  const encounter = encounterSchema.validateSync({
    id: services.host.createUuid(),
    personId,
    metAt: metAt ?? now,
    placeId: place.id,
    note,
    updatedAt: now,
  })
  await writeRecords(services, writer =>
    writer.putAll({ places: [place], encounters: [encounter] })
  )
  attachDetection(services, detection, [place.id])
  return encounter
}

export function removeEncounter(services: Services, encounterId: string) {
  return writeRecords(services, async writer => {
    const encounter = await writer.get("encounters", encounterId)
    if (!encounter) return
    await writer.remove("encounters", [encounterId])
    await removeUnusedPlaces(writer, [encounter.placeId])
  })
}
