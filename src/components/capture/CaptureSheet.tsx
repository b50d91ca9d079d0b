import { useState } from "react"
import { FormProvider } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { useNotificationSetupOnClose } from "@/components/reminders/useNotificationSetupOnClose"
import { Button } from "@/components/ui/Button"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { showToast } from "@/components/ui/toast/showToast"
import type { CaptureValues } from "@/lib/capture/form"
import { resumeSession } from "@/lib/capture/session"

import { CaptureActions } from "./CaptureActions"
import { CaptureFields } from "./CaptureFields"
import { DraftOffer } from "./DraftOffer"
import { SavedOffers } from "./SavedOffers"
import { useCaptureSession } from "./useCaptureSession"
import { useCaptureSubmit } from "./useCaptureSubmit"

export type CaptureOptions = { name?: string; folderId?: string; startsListening?: boolean }

export function CaptureSheet({ name = "", folderId, startsListening = false }: CaptureOptions) {
  const { t } = useTranslation()
  const { close } = useOverlay()
  const { form, session, switchSession, startNextPerson, stopAutosave, correctTypedName } =
    useCaptureSession({
      name,
      folderIds: folderId ? [folderId] : [],
    })
  const [isSaved, setIsSaved] = useState(false)
  // After "Save & add next", Return continues the series instead of ending it.
  const [isAddingSeries, setIsAddingSeries] = useState(false)

  // A series that ends without Save never reaches `SavedOffers`, which has the setup.
  useNotificationSetupOnClose(isAddingSeries && !isSaved)

  function continueSeries(savedValues: CaptureValues) {
    setIsAddingSeries(true)
    startNextPerson(savedValues)
  }

  const { submit, hasFailed } = useCaptureSubmit(form, session, {
    onSaved(values, addsNext) {
      stopAutosave()
      if (!addsNext) return setIsSaved(true)
      continueSeries(values)
      showToast({ message: t("capture.saved", { name: values.name }) })
    },
    onMetAgain(person, values, addsNext) {
      stopAutosave()
      if (addsNext) continueSeries(values)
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
            correctTypedName={correctTypedName}
            onSubmit={() => submit(isAddingSeries)}
          />
        </FormProvider>
      )}
    </Sheet>
  )
}
