import { withTimeout } from "es-toolkit/promise/withTimeout"
import { createStore, type StoreApi } from "zustand"

import type { Services } from "@/services"

import { fillPlaces } from "./fillPlaces"
import { labelPosition } from "./labelPosition"
import { EMPTY_PLACE_DETAILS, type PlaceDetails } from "./placeDetails"

const FIX_TIMEOUT_MS = 10_000
/** A fix after `FIX_TIMEOUT_MS` but before this is still close enough to the meeting for a pin. */
const LATE_FIX_TIMEOUT_MS = 60_000

type DetectionState = { place: PlaceDetails; isLocating: boolean }

/** Outlives the screen that started it, so that saving never has to wait for a fix. */
export type PlaceDetection = StoreApi<DetectionState>

/** A detection that already has its result, for a resumed draft. */
export function createFinishedDetection(place: PlaceDetails): PlaceDetection {
  return createStore<DetectionState>(() => ({ place, isLocating: false }))
}

export function startPlaceDetection(services: Services): PlaceDetection {
  const detection = createStore<DetectionState>(() => ({
    place: EMPTY_PLACE_DETAILS,
    isLocating: true,
  }))
  detectPlace(services, detection)
    // A failed fix leaves no pin, and a failed label is retried by `labelPendingPlaces`.
    .catch(() => undefined)
    .finally(() => detection.setState({ isLocating: false }))
  return detection
}

async function detectPlace(services: Services, detection: PlaceDetection) {
  const { location } = services
  let permission = await location.getPermission()
  if (permission === "undetermined") permission = await location.requestPermission()
  if (permission !== "granted") return

  const timer = setTimeout(() => detection.setState({ isLocating: false }), FIX_TIMEOUT_MS)
  const position = await withTimeout(
    () => location.getCurrentPosition(),
    LATE_FIX_TIMEOUT_MS
  ).finally(() => clearTimeout(timer))

  detection.setState({ place: { ...EMPTY_PLACE_DETAILS, ...position } })
  const isWithinTimeout = detection.getState().isLocating
  if (isWithinTimeout) detection.setState({ place: await labelPosition(services, position) })
}

/** Writes what `detection` has found, and whatever it finds later, to a saved place. */
export function attachDetection(
  services: Services,
  detection: PlaceDetection,
  placeId: string | null
) {
  function saveDetectedPlace({ place }: DetectionState, previous?: DetectionState) {
    if (place === (previous?.place ?? EMPTY_PLACE_DETAILS)) return
    fillPlaces(services, [placeId], place).catch((error: unknown) =>
      console.warn("Failed to save the detected place", error)
    )
  }
  saveDetectedPlace(detection.getState())
  detection.subscribe(saveDetectedPlace)
}
