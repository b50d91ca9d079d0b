import { yupResolver } from "@hookform/resolvers/yup"
import { useController, useForm, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { TextField } from "@/components/ui/TextField"
import { useServices } from "@/hooks/useServices"
import { createFolder, DuplicateFolderNameError, renameFolder } from "@/lib/folders/actions"
import { folderSchema } from "@/lib/folders/schema"
import { translateFieldError } from "@/lib/i18n/translateFieldError"
import type { Folder } from "@/lib/records/types"

type FolderNameSheetProps = {
  /** The folder to rename. Without it, the sheet creates one. */
  folder?: Folder
  onSaved?: (folder: Folder) => void
}

const formSchema = folderSchema.pick(["name"])

export function openFolderNameSheet(props: FolderNameSheetProps = {}) {
  openOverlay(<FolderNameSheet {...props} />, { exclusiveKey: "folderName" })
}

function FolderNameSheet({ folder, onSaved }: FolderNameSheetProps) {
  const { t } = useTranslation()
  const services = useServices()
  const { close } = useOverlay()
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: folder?.name ?? "" },
  })
  const { isDirty, isSubmitting } = useFormState({ control })
  const { field, fieldState } = useController({ control, name: "name" })

  const submit = handleSubmit(async ({ name }) => {
    const write = folder ? renameFolder(services, folder.id, name) : createFolder(services, name)
    await write.then(
      savedFolder => {
        close()
        onSaved?.(savedFolder)
      },
      (error: unknown) => {
        const isDuplicate = error instanceof DuplicateFolderNameError
        if (!isDuplicate) console.warn("Failed to save the folder", error)
        const message = t(isDuplicate ? "folders.nameTaken" : "common.saveFailed")
        setError("name", { type: "write", message })
      }
    )
  })

  const { error } = fieldState
  return (
    <Sheet
      title={t(folder ? "folders.rename" : "folders.new")}
      hasUnsavedChanges={isDirty}
      footer={
        <Button
          variant="raised"
          label={t(folder ? "common.save" : "folders.create")}
          disabled={isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField
        label={t("folders.name")}
        placeholder={t("folders.namePlaceholder")}
        value={field.value}
        error={error?.type === "write" ? error.message : translateFieldError(t, error?.message)}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  )
}
