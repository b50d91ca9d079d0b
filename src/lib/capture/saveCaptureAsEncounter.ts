import { union } from "es-toolkit/array/union"

import { putEncounter } from "@/lib/encounters/actions"
import { removeUnusedImages } from "@/lib/images/removeUnusedImages"
import { requirePerson } from "@/lib/people/updatePerson"
import { attachDetection } from "@/lib/places/detectPlace"
import { applyTypedLabel } from "@/lib/places/placeDetails"
import { writeRecords } from "@/lib/records/access"
import type { Person } from "@/lib/records/types"
import type { Services } from "@/services"

import { removeDraft } from "./drafts"
import type { CaptureValues } from "./form"
import type { CaptureSession } from "./session"

const TEXT_FIELDS = ["hook", "pronunciation", "company", "role", "meetingContext"] as const

type EncounterTarget = { personId: string; replacesPictures: boolean }

/** True when saving `values` on `person` would have to choose between two photos or sketches. */
export function hasPictureConflict(person: Person, values: CaptureValues) {
  return !!((person.photoUri && values.photoUri) || (person.sketchUri && values.sketchUri))
}

/** Fills the empty fields of `person`. Typed text that differs from theirs goes into `note`. */
function mergeValues(person: Person, values: CaptureValues, replacesPictures: boolean) {
  const [preferred, other] = replacesPictures ? [values, person] : [person, values]
  const birthday = person.birthdayMonth ? person : values
  const merged: Person = {
    ...person,
    photoUri: preferred.photoUri ?? other.photoUri,
    sketchUri: preferred.sketchUri ?? other.sketchUri,
    birthdayMonth: birthday.birthdayMonth,
    birthdayDay: birthday.birthdayDay,
    folderIds: union(person.folderIds, values.folderIds),
  }
  const noteLines = [values.note]
  for (const field of TEXT_FIELDS) {
    merged[field] ??= values[field]
    if (merged[field] !== values[field]) noteLines.push(values[field])
  }
  return { merged, note: noteLines.filter(Boolean).join("\n") }
}

/** Records the capture as another meeting with someone already saved. Uses no free slot. */
export async function saveCaptureAsEncounter(
  services: Services,
  { draftId, metAt, detection }: CaptureSession,
  values: CaptureValues,
  { personId, replacesPictures }: EncounterTarget
) {
  const place = applyTypedLabel(detection.getState().place, values.placeLabel)
  const { previous, encounter } = await writeRecords(services, async writer => {
    const previous = await requirePerson(writer, personId)
    const { merged, note } = mergeValues(previous, values, replacesPictures)
    const folders = await writer.list("folders")
    const folderIds = merged.folderIds.filter(folderId => folders.some(({ id }) => id === folderId))
    await writer.put("people", [{ ...merged, folderIds, updatedAt: services.clock.getNow() }])
    return {
      previous,
      encounter: await putEncounter(services, writer, { personId, metAt, note }, place),
    }
  })
  attachDetection(services, detection, encounter.placeId)
  removeDraft(services, draftId)
  await removeUnusedImages(
    services,
    [previous, values].flatMap(owner => [owner.photoUri, owner.sketchUri])
  )
}
