import { useTranslation } from "react-i18next"

import { hasPin, type PlaceDetails } from "@/lib/places/placeDetails"

/** The label of `place`, or what stands in for a missing one. */
export function usePlaceLabel(place: PlaceDetails | null) {
  const { t } = useTranslation()
  return place?.label ?? t(hasPin(place) ? "common.pinnedLocation" : "common.noLocation")
}
