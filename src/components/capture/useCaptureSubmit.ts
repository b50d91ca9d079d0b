import { useEffect, useRef, useState } from "react"
import type { UseFormReturn } from "react-hook-form"

import { useRetryAfterUpgrade } from "@/hooks/useRetryAfterUpgrade"
import { useServices } from "@/hooks/useServices"
import type { CaptureValues } from "@/lib/capture/form"
import { saveCapture } from "@/lib/capture/saveCapture"
import { hasPictureConflict, saveCaptureAsEncounter } from "@/lib/capture/saveCaptureAsEncounter"
import type { CaptureSession } from "@/lib/capture/session"
import { selectEntries } from "@/lib/people/entries"
import { findNamesakes, prepareNamesakeSearch } from "@/lib/people/search"
import { FreeLimitError } from "@/lib/purchase/freeLimit"
import { useRecordStore, waitForRecords } from "@/lib/records/store"
import type { Person } from "@/lib/records/types"

import { askAboutNamesakes, askToReplacePictures } from "./askAboutNamesakes"

/** Long enough for the sheet to open, and shorter than typing a name takes. */
const PREPARATION_DELAY_MS = 300

type SubmitCallbacks = {
  onSaved: (values: CaptureValues, addsNext: boolean) => void
  onMetAgain: (person: Person, values: CaptureValues, addsNext: boolean) => void
}

/** Validates, warns about namesakes, saves, and goes through Upgrade at the free limit. */
export function useCaptureSubmit(
  form: UseFormReturn<CaptureValues>,
  session: CaptureSession,
  { onSaved, onMetAgain }: SubmitCallbacks
) {
  const services = useServices()
  const [hasFailed, setHasFailed] = useState(false)
  const isSubmitting = useRef(false)
  const addsNextAfterUpgrade = useRef(false)
  const acceptedNamesake = useRef<string>(null)
  const openUpgrade = useRetryAfterUpgrade(() => submit(addsNextAfterUpgrade.current))

  useEffect(() => {
    const timer = setTimeout(
      () => prepareNamesakeSearch(selectEntries(useRecordStore.getState())),
      PREPARATION_DELAY_MS
    )
    return () => clearTimeout(timer)
  }, [])

  async function saveAsEncounter(person: Person, values: CaptureValues, addsNext: boolean) {
    const replacesPictures =
      hasPictureConflict(person, values) && (await askToReplacePictures(person))
    await saveCaptureAsEncounter(services, session, values, {
      personId: person.id,
      replacesPictures,
    })
    services.haptics.play("success")
    onMetAgain(person, values, addsNext)
  }

  async function save(values: CaptureValues, addsNext: boolean) {
    const namesakes = findNamesakes(selectEntries(await waitForRecords()), values.name)
    if (namesakes.length > 0 && acceptedNamesake.current !== values.name) {
      const choice = await askAboutNamesakes(namesakes)
      if (choice.type === "cancel") return
      if (choice.type === "metAgain") return saveAsEncounter(choice.person, values, addsNext)
      acceptedNamesake.current = values.name
    }
    await saveCapture(services, session, values)
    acceptedNamesake.current = null
    services.haptics.play("success")
    onSaved(values, addsNext)
  }

  function submit(addsNext: boolean) {
    if (isSubmitting.current) return
    isSubmitting.current = true
    addsNextAfterUpgrade.current = addsNext
    setHasFailed(false)
    form
      .handleSubmit(
        values => save(values, addsNext),
        () => services.haptics.play("warning")
      )()
      .catch((error: unknown) => {
        if (error instanceof FreeLimitError) return openUpgrade()
        console.warn("Failed to save the capture", error)
        setHasFailed(true)
      })
      .finally(() => {
        isSubmitting.current = false
      })
  }

  return { submit, hasFailed }
}
