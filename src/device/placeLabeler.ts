import { reverseGeocodeAsync, type LocationGeocodedAddress } from "expo-location"

import type { PlaceLabeler } from "@/services/placeLabeler"

/** Above this radius the fix is approximate, and a street or venue name would be a guess. */
const MAX_PRECISE_ACCURACY_M = 500

const HOUSE_NUMBER_PATTERN = /^[\d\s/–-]+[a-z]?$/i
const PLUS_CODE_PATTERN = /^\w{4,8}\+\w{2,3}$/

function getPreciseLabel({ name, street, district }: LocationGeocodedAddress) {
  const isDescriptive = name && !HOUSE_NUMBER_PATTERN.test(name) && !PLUS_CODE_PATTERN.test(name)
  return isDescriptive ? name : street || district
}

export function createPlaceLabeler(): PlaceLabeler {
  return {
    async getLabel({ lat, lng, accuracyM }) {
      const [address] = await reverseGeocodeAsync({ latitude: lat, longitude: lng })
      if (!address) return null
      const locality = address.city || address.subregion || address.region || null
      const isPrecise = (accuracyM ?? 0) <= MAX_PRECISE_ACCURACY_M
      const label = (isPrecise && getPreciseLabel(address)) || locality || address.country
      return label ? { label, locality, country: address.country } : null
    },
  }
}
