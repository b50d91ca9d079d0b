import { yupResolver } from "@hookform/resolvers/yup"
import { useState } from "react"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { showToast } from "@/components/ui/toast/showToast"
import { useOnForeground } from "@/hooks/useOnForeground"
import { useServices } from "@/hooks/useServices"
import { captureSchema, hasPersonalInput, type CaptureValues } from "@/lib/capture/form"
import { resumeSession, startSession, type CaptureSession } from "@/lib/capture/session"
import { MINUTE_MS } from "@/lib/time/durations"

import { CaptureActions } from "./CaptureActions"
import { CaptureFields } from "./CaptureFields"
import { DraftOffer } from "./DraftOffer"
import { SavedOffers } from "./SavedOffers"
import { useCaptureSubmit } from "./useCaptureSubmit"
import { useDraftAutosave } from "./useDraftAutosave"

/** After this long the user may be somewhere else. */
const SESSION_LIFETIME_MS = 15 * MINUTE_MS

export type CaptureOptions = { name?: string; folderId?: string; startsListening?: boolean }

export function CaptureSheet({ name = "", folderId, startsListening = false }: CaptureOptions) {
  const { t } = useTranslation()
  const services = useServices()
  const { close } = useOverlay()
  const [session, setSession] = useState(() =>
    startSession(services, { name, folderIds: folderId ? [folderId] : [] })
  )
  const [isSaved, setIsSaved] = useState(false)
  // After "Save & add next", Return continues the series instead of ending it.
  const [isAddingSeries, setIsAddingSeries] = useState(false)
  const form = useForm({
    resolver: yupResolver(captureSchema),
    defaultValues: session.initialValues,
  })
  const stopAutosave = useDraftAutosave(form, session)

  function switchSession(nextSession: CaptureSession) {
    stopAutosave()
    setSession(nextSession)
    form.reset(nextSession.initialValues, { keepFieldsRef: true })
    form.setFocus("name")
  }

  const isExpired = () => services.clock.getNow() - session.metAt > SESSION_LIFETIME_MS

  // An empty sheet that was left open must not give the next person an old time and place.
  useOnForeground(() => {
    const values = form.getValues()
    if (isExpired() && !hasPersonalInput(values))
      switchSession(startSession(services, { folderIds: values.folderIds }))
  })

  function startNextPerson({ placeLabel, folderIds }: CaptureValues) {
    setIsAddingSeries(true)
    switchSession(
      isExpired()
        ? startSession(services, { folderIds })
        : startSession(services, { placeLabel, folderIds }, session.detection)
    )
  }

  const { submit, hasFailed } = useCaptureSubmit(form, session, {
    onSaved(values, addsNext) {
      stopAutosave()
      if (!addsNext) return setIsSaved(true)
      startNextPerson(values)
      showToast({ message: t("capture.saved", { name: values.name }) })
    },
    onMetAgain(person, values, addsNext) {
      stopAutosave()
      if (addsNext) startNextPerson(values)
      else close()
      showToast({ message: t("encounters.recorded", { name: person.name }) })
    },
  })

  const footer = isSaved ? (
    <Button variant="raised" label={t("common.done")} onPress={close} />
  ) : (
    <CaptureActions hasFailed={hasFailed} onSubmit={submit} />
  )

  return (
    <Sheet title={t("capture.title")} isTitleHidden footer={footer}>
      {isSaved ? (
        <SavedOffers personId={session.draftId} />
      ) : (
        <FormProvider {...form}>
          <DraftOffer
            currentDraftId={session.draftId}
            onResume={draft => switchSession(resumeSession(draft))}
          />
          <CaptureFields
            detection={session.detection}
            startsListening={startsListening}
            onSubmit={() => submit(isAddingSeries)}
          />
        </FormProvider>
      )}
    </Sheet>
  )
}
