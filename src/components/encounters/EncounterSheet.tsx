import { yupResolver } from "@hookform/resolvers/yup"
import { FormProvider, useForm, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { FormTextField } from "@/components/ui/FormTextField"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { showDialog } from "@/components/ui/overlay/showDialog"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useServices } from "@/hooks/useServices"
import { removeEncounter, updateEncounter } from "@/lib/encounters/actions"
import { encounterSchema } from "@/lib/encounters/schema"
import { placeLabelSchema } from "@/lib/places/schema"
import type { Encounter, Place } from "@/lib/records/types"

const formSchema = encounterSchema.pick(["note"]).shape({ placeLabel: placeLabelSchema })

export function EncounterSheet({
  encounter,
  place,
}: {
  encounter: Encounter
  place: Place | null
}) {
  const { t } = useTranslation()
  const services = useServices()
  const { close } = useOverlay()
  const { formatDayAndTime } = useDateFormat()
  const form = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { note: encounter.note, placeLabel: place?.label ?? null },
  })
  const { isDirty } = useFormState({ control: form.control })

  const save = form.handleSubmit(async ({ note, placeLabel }) => {
    // An untouched label is left out, because a late one may have arrived meanwhile.
    const isLabelChanged = placeLabel !== (place?.label ?? null)
    const changes = { note, placeLabel: isLabelChanged ? placeLabel : undefined }
    if (await reportFailure(updateEncounter(services, encounter.id, changes))) close()
  })

  async function remove() {
    const isConfirmed = await showDialog({
      title: t("encounters.removeTitle"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    })
    if (isConfirmed && (await reportFailure(removeEncounter(services, encounter.id)))) close()
  }

  return (
    <Sheet
      title={formatDayAndTime(encounter.metAt)}
      hasUnsavedChanges={isDirty}
      footer={<Button variant="raised" label={t("common.save")} onPress={save} />}
    >
      <FormProvider {...form}>
        <FormTextField name="note" label={t("fields.note")} multiline />
        <FormTextField
          name="placeLabel"
          label={t("fields.place")}
          placeholder={t("fields.placePlaceholder")}
        />
      </FormProvider>
      <Button variant="plain" hue="red" isCompact label={t("encounters.remove")} onPress={remove} />
    </Sheet>
  )
}
