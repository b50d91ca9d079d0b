import { groupBy } from "es-toolkit/array/groupBy"
import pLimit from "p-limit"

import { readRecords } from "@/lib/records/access"
import type { Services } from "@/services"

import { fillPlaces } from "./fillPlaces"
import { geocodePosition, labelPosition } from "./labelPosition"
import { hasPin } from "./placeDetails"

/** Pins without a label, and pins with a typed label whose town is not known yet. */
const PENDING_CLAUSE = `
  WHERE lat IS NOT NULL AND (label IS NULL OR (locality IS NULL AND country IS NULL))
  ORDER BY updatedAt DESC`

/** The platform geocoders throttle bursts, so a run stops after this many failed requests. */
const MAX_FAILURE_COUNT = 3

const enqueue = pLimit(1)

/** Geocodes pending pins, one request at a time. Whatever fails stays pending for the next call. */
export function labelPendingPlaces(services: Services) {
  return enqueue(async () => {
    const isForeground = services.appState.getStatus() !== "background"
    if (!isForeground || !(await services.network.isOnline())) return
    const places = await readRecords(services, reader => reader.list("places", PENDING_CLAUSE))
    const groups = groupBy(places.filter(hasPin), place => `${place.lat},${place.lng}`)

    let failureCount = 0
    for (const group of Object.values(groups)) {
      const [firstPlace] = group
      if (!firstPlace || failureCount >= MAX_FAILURE_COUNT) return
      const { lat, lng, accuracyM } = firstPlace
      const resolveDetails = group.some(place => place.label !== null)
        ? geocodePosition
        : labelPosition
      try {
        const detected = await resolveDetails(services, { lat, lng, accuracyM })
        await fillPlaces(
          services,
          group.map(place => place.id),
          detected
        )
      } catch {
        failureCount += 1
      }
    }
  })
}
