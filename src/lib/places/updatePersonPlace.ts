import { requirePerson } from "@/lib/people/updatePerson"
import { writeRecords } from "@/lib/records/access"
import type { RecordWriter } from "@/lib/records/RecordWriter"
import type { Services } from "@/services"
import type { Coordinates } from "@/services/locationProvider"

import { getDistanceM } from "./distance"
import { EMPTY_PLACE_DETAILS, hasPin, type PlaceDetails } from "./placeDetails"
import { placeSchema } from "./schema"

/** An undefined field is kept, and a null one is removed. */
type PlaceChanges = { label?: string | null; pin?: Coordinates | null }

/** A pin that moves farther than this may be in another town. */
const SAME_TOWN_RADIUS_M = 500

function applyLabel(place: PlaceDetails, label: PlaceChanges["label"]): PlaceDetails {
  if (label === undefined || label === place.label) return place
  return { ...place, label, source: label === null ? "none" : "manual" }
}

function applyPin(place: PlaceDetails, pin: PlaceChanges["pin"]): PlaceDetails {
  if (pin === undefined) return place
  if (pin === null) return { ...place, lat: null, lng: null, accuracyM: null }
  const movedPlace = { ...place, lat: pin.lat, lng: pin.lng, accuracyM: null }
  const isSameTown = hasPin(place) && getDistanceM(place, pin) <= SAME_TOWN_RADIUS_M
  // `labelPendingPlaces` looks up the town of a pin that has none.
  return isSameTown ? movedPlace : { ...movedPlace, locality: null, country: null }
}

async function isShared(writer: RecordWriter, placeId: string) {
  const people = await writer.listWhere("people", "placeId", [placeId])
  const encounters = await writer.listWhere("encounters", "placeId", [placeId])
  return people.length + encounters.length > 1
}

/**
 * Changes the place of one meeting and returns its id. The place keeps its id, so that a fix that
 * is still on its way finds it, unless other meetings share it: then it is copied first.
 */
export async function putMeetingPlace(
  { clock, host }: Services,
  writer: RecordWriter,
  placeId: string | null,
  changes: PlaceChanges
) {
  const previous = await writer.get("places", placeId)
  const canReuseId = previous && !(await isShared(writer, previous.id))
  const id = canReuseId ? previous.id : host.createUuid()
  const details = applyPin(applyLabel(previous ?? EMPTY_PLACE_DETAILS, changes.label), changes.pin)
  const updatedAt = clock.getNow()
  await writer.put("places", [placeSchema.validateSync({ ...details, id, updatedAt })])
  return id
}

/** Changes where one person was first met. */
export function updatePersonPlace(services: Services, personId: string, changes: PlaceChanges) {
  return writeRecords(services, async writer => {
    const person = await requirePerson(writer, personId)
    const placeId = await putMeetingPlace(services, writer, person.placeId, changes)
    await writer.put("people", [{ ...person, placeId, updatedAt: services.clock.getNow() }])
  })
}
