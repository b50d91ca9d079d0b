import { i18n } from "@/lib/i18n"

import { Button } from "../Button"
import { Dialog } from "./Dialog"
import { openOverlay } from "./overlayStore"
import { useOverlay } from "./useOverlay"

type DialogOptions = {
  title: string
  message?: string
  confirmLabel: string
  /** "Cancel" by default. Null leaves only the confirming button. */
  cancelLabel?: string | null
  isDestructive?: boolean
}

/** Resolves to true when the user confirms, and to false on any dismissal. */
export function showDialog(options: DialogOptions) {
  return new Promise<boolean>(resolve => {
    openOverlay(<ConfirmationDialog {...options} onConfirm={() => resolve(true)} />, {
      onClose: () => resolve(false),
    })
  })
}

export function confirmDiscard() {
  return showDialog({
    title: i18n.t("common.discardTitle"),
    confirmLabel: i18n.t("common.discard"),
    cancelLabel: i18n.t("common.keepEditing"),
    isDestructive: true,
  })
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = i18n.t("common.cancel"),
  isDestructive,
  onConfirm,
}: DialogOptions & { onConfirm: () => void }) {
  const { close } = useOverlay()

  function handleConfirm() {
    onConfirm()
    close()
  }

  return (
    <Dialog
      title={title}
      message={message}
      actions={
        <>
          <Button
            variant="raised"
            hue={isDestructive ? "red" : "blue"}
            label={confirmLabel}
            onPress={handleConfirm}
          />
          {cancelLabel !== null && (
            <Button variant="plain" isCompact label={cancelLabel} onPress={close} />
          )}
        </>
      }
    />
  )
}
