import { useEffect, useRef } from "react"
import type { UseFormReturn } from "react-hook-form"

import { useServices } from "@/hooks/useServices"
import { removeDraft, saveDraft } from "@/lib/capture/drafts"
import { hasPersonalInput, type CaptureValues } from "@/lib/capture/form"
import type { CaptureSession } from "@/lib/capture/session"

/** Stores the form as a draft on every change. The returned function stops that for `session`. */
export function useDraftAutosave(form: UseFormReturn<CaptureValues>, session: CaptureSession) {
  const services = useServices()
  const stopAutosave = useRef<() => void>(null)

  useEffect(() => {
    const { draftId, metAt, detection } = session

    function storeDraft() {
      const values = form.getValues()
      if (!hasPersonalInput(values)) return removeDraft(services, draftId)
      saveDraft(services, { id: draftId, metAt, place: detection.getState().place, values })
    }

    const unsubscribers = [
      form.subscribe({ formState: { values: true }, callback: storeDraft }),
      detection.subscribe(storeDraft),
    ]
    const unsubscribeAll = () => unsubscribers.forEach(unsubscribe => unsubscribe())
    stopAutosave.current = unsubscribeAll
    return unsubscribeAll
  }, [form, services, session])

  return () => stopAutosave.current?.()
}
