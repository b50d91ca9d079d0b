import type { Place } from "@/lib/records/types"
import { normalizeText } from "@/lib/text/normalizeText"
import type { Coordinates } from "@/services/locationProvider"

export type PlaceDetails = Omit<Place, "id" | "updatedAt">

export const EMPTY_PLACE_DETAILS: PlaceDetails = {
  lat: null,
  lng: null,
  accuracyM: null,
  label: null,
  locality: null,
  country: null,
  source: "none",
}

export function hasPin<Details extends PlaceDetails>(
  place: Details | null | undefined
): place is Details & Coordinates {
  return !!place && place.lat !== null && place.lng !== null
}

/** Identifies the group of a labelled place. The same label in two towns gives two keys. */
export function getPlaceKey(place: PlaceDetails) {
  return `${normalizeText(place.label ?? "")}\n${normalizeText(place.locality ?? "")}`
}

/** `typedLabel` overrides the detected label. Null or blank keeps it. */
export function applyTypedLabel(place: PlaceDetails, typedLabel: string | null): PlaceDetails {
  const label = typedLabel?.trim()
  return label && label !== place.label ? { ...place, label, source: "manual" } : place
}

/** Fills the empty parts of `place` from `detected`. An existing pin or label is kept. */
export function fillPlaceDetails<Details extends PlaceDetails>(
  place: Details,
  detected: PlaceDetails
): Details {
  const { lat, lng, accuracyM } = hasPin(place) ? place : detected
  // `detected` describes another position once the user has moved the pin.
  if (lat !== detected.lat || lng !== detected.lng) return place
  const { label, source } = place.label === null ? detected : place
  const locality = place.locality ?? detected.locality
  const country = place.country ?? detected.country
  return { ...place, lat, lng, accuracyM, label, source, locality, country }
}
