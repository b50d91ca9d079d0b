import { isEqual } from "es-toolkit/predicate/isEqual"

import { writeRecords } from "@/lib/records/access"
import type { Services } from "@/services"

import { fillPlaceDetails, type PlaceDetails } from "./placeDetails"

/** Adds a pin or label that arrived after the places were saved. Skips deleted places. */
export function fillPlaces(
  services: Services,
  placeIds: (string | null)[],
  detected: PlaceDetails
) {
  return writeRecords(services, async writer => {
    const updatedAt = services.clock.getNow()
    const places = await writer.listWhere("places", "id", placeIds)
    const changedPlaces = places.flatMap(place => {
      const filledPlace = fillPlaceDetails(place, detected)
      return isEqual(filledPlace, place) ? [] : [{ ...filledPlace, updatedAt }]
    })
    await writer.put("places", changedPlaces)
  })
}
