import { withTimeout } from "es-toolkit/promise/withTimeout"
import { create } from "zustand"

import type { PersonEntry } from "@/lib/people/entries"
import type { Place } from "@/lib/records/types"
import { MINUTE_MS } from "@/lib/time/durations"
import type { Services } from "@/services"
import type { Coordinates, Position } from "@/services/locationProvider"

import { getDistanceM } from "./distance"
import { hasPin } from "./placeDetails"

/** A person with the nearest of the places where they were met. */
export type NearbyPerson = { entry: PersonEntry; place: Place; distanceM: number }

const NEARBY_RADIUS_M = 150
/** About 165 m. Comparing latitudes first skips the trigonometry for almost everyone. */
const NEARBY_LATITUDE_SPAN = 0.0015
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS
/** An approximate location is kilometres off, and would name the wrong people. */
const MAX_ACCURACY_M = 500
const FIX_TIMEOUT_MS = MINUTE_MS

/** People met within 150 m of `position`, nearest first, and otherwise in the given order. */
export function findNearbyPeople(entries: PersonEntry[], position: Coordinates) {
  const nearbyPeople: NearbyPerson[] = []
  for (const entry of entries) {
    let nearest: NearbyPerson | undefined
    for (const { place } of entry.meetings) {
      if (!hasPin(place) || Math.abs(place.lat - position.lat) > NEARBY_LATITUDE_SPAN) continue
      const distanceM = getDistanceM(position, place)
      if (distanceM < (nearest?.distanceM ?? NEARBY_RADIUS_M)) nearest = { entry, place, distanceM }
    }
    if (nearest) nearbyPeople.push(nearest)
  }
  return nearbyPeople.sort((first, second) => first.distanceM - second.distanceM)
}

type UserPositionState = {
  position: Position | null
  foundAt: number
  /** Identifies the latest refresh, so that a slow earlier fix cannot replace its result. */
  refreshId: number
}

/** Where the user was when the app last came to the foreground. Never stored. */
export const useUserPositionStore = create<UserPositionState>(() => ({
  position: null,
  foundAt: 0,
  refreshId: 0,
}))

/** Takes a recent last known position at once, and then a fresh fix. Never prompts. */
export async function refreshUserPosition({ location, clock }: Services) {
  const { foundAt, refreshId: previousId } = useUserPositionStore.getState()
  const refreshId = previousId + 1
  useUserPositionStore.setState({ refreshId })

  const isCurrent = () => useUserPositionStore.getState().refreshId === refreshId
  const clearPosition = () => useUserPositionStore.setState({ position: null })
  function acceptPosition(position: Position | null) {
    if (!position || (position.accuracyM ?? 0) > MAX_ACCURACY_M || !isCurrent()) return
    useUserPositionStore.setState({ position, foundAt: clock.getNow() })
  }

  if (clock.getNow() - foundAt > MAX_POSITION_AGE_MS) clearPosition()
  if ((await location.getPermission()) !== "granted") return clearPosition()
  // Both reject while location services are off, which only means that there is no position.
  acceptPosition(await location.getLastKnownPosition(MAX_POSITION_AGE_MS).catch(() => null))
  acceptPosition(
    await withTimeout(() => location.getCurrentPosition(), FIX_TIMEOUT_MS).catch(() => null)
  )
}
