import { addEncounter } from "@/lib/encounters/actions"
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
  session: CaptureSession,
  values: CaptureValues
) {
  const { placeLabel, ...fields } = values
  const place = applyTypedLabel(session.detection.getState().place, placeLabel)
  const metAt = session.metAt ?? services.clock.getNow()
  const people = await addPeople(services, [{ ...fields, id: session.draftId, metAt, place }])
  const placeIds = people.flatMap(person => person.placeId ?? [])
  attachDetection(services, session.detection, placeIds)
  removeDraft(services, session.draftId)
}

export async function saveCaptureAsEncounter(
  services: Services,
  session: CaptureSession,
  values: CaptureValues,
  personId: string
) {
  await addEncounter(services, {
    personId,
    detection: session.detection,
    metAt: session.metAt,
    placeLabel: values.placeLabel,
    note: values.hook,
  })
  await discardDraft(services, { id: session.draftId, values })
}

export async function discardDraft(
  services: Services,
  { id, values }: Pick<Draft, "id" | "values">
) {
  removeDraft(services, id)
  await removeUnusedImages(services, [values.photoUri, values.sketchUri])
}
