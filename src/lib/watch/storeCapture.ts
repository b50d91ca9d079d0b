import { insertPeople } from "@/lib/people/addPeople"
import { personSchema } from "@/lib/people/schema"
import { EMPTY_PLACE_DETAILS, fillPlaceDetails, hasPin } from "@/lib/places/placeDetails"
import { writeRecords } from "@/lib/records/access"
import type { RecordWriter } from "@/lib/records/RecordWriter"
import type { Person } from "@/lib/records/types"
import type { Services } from "@/services"

import { recordAck } from "./acks"
import type { Capture } from "./messages"

function getPlaceDetails({ location }: Capture) {
  if (!location) return EMPTY_PLACE_DETAILS
  const { lat, lng, accuracyM = null } = location
  return { ...EMPTY_PLACE_DETAILS, lat, lng, accuracyM }
}

async function applyRevision(writer: RecordWriter, person: Person, capture: Capture, now: number) {
  const { name, metAt, updatedAt } = capture
  if (updatedAt > person.updatedAt) {
    await writer.put("people", [personSchema.validateSync({ ...person, name, metAt, updatedAt })])
  }
  // A pin for a place that has none conflicts with no edit, so `updatedAt` does not decide it.
  const place = await writer.get("places", person.placeId)
  if (place && !hasPin(place) && capture.location) {
    const pinnedPlace = fillPlaceDetails(place, getPlaceDetails(capture))
    await writer.put("places", [{ ...pinnedPlace, updatedAt: now }])
  }
}

/**
 * Stores a capture and its acknowledgement in one transaction, whatever the free limit.
 * Each revision is applied once, and a person who was stored and then deleted stays deleted.
 */
export function storeCapture(services: Services, capture: Capture) {
  const { id, name, metAt, updatedAt } = capture
  return writeRecords(services, async writer => {
    const now = services.clock.getNow()
    const isNewId = await writer.claimEvent(`watchPerson:${id}`, now)
    const isNewRevision = await writer.claimEvent(`watchRevision:${id}:${updatedAt}`, now)
    // A restored backup can contain the person although this device has not seen the id.
    const person = await writer.get("people", id)

    if (person && isNewRevision) {
      await applyRevision(writer, person, capture, now)
    } else if (!person && isNewId) {
      const place = getPlaceDetails(capture)
      await insertPeople(services, writer, [
        { id, name, metAt, createdOn: "watch", createdAt: metAt, updatedAt, place },
      ])
    }
    await recordAck(writer, capture)
  })
}
