import { minBy } from "es-toolkit/array/minBy"
import { withTimeout } from "es-toolkit/promise/withTimeout"

import { readRecords } from "@/lib/records/access"
import { truncateCodePoints } from "@/lib/text/characters"
import type { Services } from "@/services"
import type { Position } from "@/services/locationProvider"

import { getDistanceM } from "./distance"
import { EMPTY_PLACE_DETAILS, hasPin, type PlaceDetails } from "./placeDetails"
import { MAX_PLACE_LABEL_LENGTH } from "./schema"

const LABEL_REUSE_RADIUS_M = 50
/** About 110 m: a superset of the radius that SQL can select without trigonometry. */
const LABEL_REUSE_LATITUDE_SPAN = 0.001
const GEOCODING_TIMEOUT_MS = 10_000

async function findNearbyTypedPlace(services: Services, position: Position) {
  const candidates = await readRecords(services, reader =>
    reader.list("places", "WHERE source = 'manual' AND abs(lat - ?) < ? ORDER BY updatedAt DESC", [
      position.lat,
      LABEL_REUSE_LATITUDE_SPAN,
    ])
  )
  const nearest = minBy(candidates.filter(hasPin), place => getDistanceM(position, place))
  return nearest && getDistanceM(position, nearest) <= LABEL_REUSE_RADIUS_M ? nearest : undefined
}

/** Rejects when the geocoder fails or exceeds its timeout. */
export async function geocodePosition(services: Services, position: Position) {
  const address = await withTimeout(
    () => services.placeLabeler.getLabel(position),
    GEOCODING_TIMEOUT_MS
  )
  const pin: PlaceDetails = { ...EMPTY_PLACE_DETAILS, ...position }
  if (!address) return pin
  const label = truncateCodePoints(address.label, MAX_PLACE_LABEL_LENGTH)
  return { ...pin, ...address, label, source: "geocoded" } satisfies PlaceDetails
}

/** Reuses a label that the user typed within 50 m of `position`, or else asks the geocoder. */
export async function labelPosition(services: Services, position: Position): Promise<PlaceDetails> {
  const typedPlace = await findNearbyTypedPlace(services, position)
  if (!typedPlace) return geocodePosition(services, position)
  // A label typed offline, or before its own fix arrived, has no town yet.
  const { locality, country } = typedPlace.country
    ? typedPlace
    : await geocodePosition(services, position).catch(() => typedPlace)
  return { ...position, label: typedPlace.label, source: "manual", locality, country }
}
