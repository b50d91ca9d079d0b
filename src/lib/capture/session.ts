import {
  createFinishedDetection,
  startPlaceDetection,
  type PlaceDetection,
} from "@/lib/places/detectPlace"
import type { Services } from "@/services"

import type { Draft } from "./drafts"
import { EMPTY_CAPTURE_VALUES, type CaptureValues } from "./form"

/** One person being entered in Capture. */
export type CaptureSession = {
  draftId: string
  metAt: number
  detection: PlaceDetection
  initialValues: CaptureValues
}

export function startSession(
  services: Services,
  values: Partial<CaptureValues>,
  detection = startPlaceDetection(services)
): CaptureSession {
  const initialValues = { ...EMPTY_CAPTURE_VALUES, ...values }
  return {
    draftId: services.host.createUuid(),
    metAt: services.clock.getNow(),
    detection,
    initialValues,
  }
}

/** A resumed draft keeps its own time and place. */
export function resumeSession({ id, metAt, place, values }: Draft): CaptureSession {
  return { draftId: id, metAt, detection: createFinishedDetection(place), initialValues: values }
}
