import { removeUnusedImages } from "@/lib/images/removeUnusedImages"
import { addPeople } from "@/lib/people/addPeople"
import { attachDetection } from "@/lib/places/detectPlace"
import { applyTypedLabel } from "@/lib/places/placeDetails"
import type { Services } from "@/services"

import { removeDraft, type Draft } from "./drafts"
import type { CaptureValues } from "./form"
import type { CaptureSession } from "./session"

/** Saves at once with the place known so far. Throws `FreeLimitError` past the free limit. */
export async function saveCapture(
  services: Services,
  { draftId, metAt, detection }: CaptureSession,
  { placeLabel, ...fields }: CaptureValues
) {
  const place = applyTypedLabel(detection.getState().place, placeLabel)
  const [person] = await addPeople(services, [{ ...fields, id: draftId, metAt, place }])
  attachDetection(services, detection, person?.placeId ?? null)
  removeDraft(services, draftId)
}

export async function discardDraft(services: Services, { id, values }: Draft) {
  removeDraft(services, id)
  await removeUnusedImages(services, [values.photoUri, values.sketchUri])
}
