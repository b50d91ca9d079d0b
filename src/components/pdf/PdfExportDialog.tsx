import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import { useTask } from "@/components/backup/useTask"
import { Button } from "@/components/ui/Button"
import { Dialog } from "@/components/ui/overlay/Dialog"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { sharePdf, type PdfOptions } from "@/lib/pdf/sharePdf"
import type { Services } from "@/services"

type PdfExportDialogProps = { services: Services; options: PdfOptions }

/** Exports for as long as it is open: closing it cancels. */
export function PdfExportDialog({ services, options }: PdfExportDialogProps) {
  const { t } = useTranslation()
  const { close, isClosing } = useOverlay()
  const { progress, runTask, cancelTask } = useTask()
  const [hasFailed, setHasFailed] = useState(false)

  function startExport() {
    void runTask(
      task => sharePdf(services, options, task).then(close),
      error => {
        console.warn("Failed to export a PDF", error)
        setHasFailed(true)
      }
    )
  }

  const handleOpen = useEffectEvent(startExport)
  const handleClose = useEffectEvent(cancelTask)
  useEffect(() => {
    if (isClosing) return
    handleOpen()
    return () => handleClose()
  }, [isClosing])

  const cancelButton = (
    <Button variant="plain" isCompact label={t("common.cancel")} onPress={close} />
  )

  if (hasFailed && progress === null) {
    return (
      <Dialog
        title={t("pdf.failure.title")}
        message={t("pdf.failure.message")}
        actions={
          <>
            <Button
              variant="raised"
              label={t("common.retry")}
              onPress={() => {
                setHasFailed(false)
                startExport()
              }}
            />
            {cancelButton}
          </>
        }
      />
    )
  }

  return (
    <Dialog title={t("pdf.progress")} actions={cancelButton}>
      <ProgressBar label={t("pdf.progress")} fraction={progress ?? 0} className="mt-3" />
    </Dialog>
  )
}
