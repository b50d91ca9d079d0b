import { yupResolver } from "@hookform/resolvers/yup"
import { useController, useForm, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { TextField } from "@/components/ui/TextField"
import {
  convertToMinutes,
  CUSTOM_UNITS,
  customIntervalSchema,
  MAX_CUSTOM_COUNT,
} from "@/lib/reminders/intervals"

type CustomIntervalSheetProps = {
  /** Resolves to whether the offset was saved. */
  onAdd: (offsetMin: number) => Promise<boolean>
}

export function CustomIntervalSheet({ onAdd }: CustomIntervalSheetProps) {
  const { t } = useTranslation()
  const { close } = useOverlay()
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(customIntervalSchema),
    defaultValues: { count: 3, unit: "day" as const },
  })
  const { errors } = useFormState({ control })
  const { field: countField } = useController({ control, name: "count" })
  const { field: unitField } = useController({ control, name: "unit" })

  const submit = handleSubmit(async ({ count, unit }) => {
    if (await onAdd(convertToMinutes(count, unit))) close()
  })

  return (
    <Sheet
      title={t("reminders.custom.title")}
      footer={<Button variant="raised" label={t("common.add")} onPress={submit} />}
    >
      <TextField
        label={t("reminders.custom.count")}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        value={String(countField.value)}
        error={errors.count && t("reminders.custom.invalid", { max: MAX_CUSTOM_COUNT })}
        onChangeText={countField.onChange}
        onSubmitEditing={() => submit()}
      />
      <SegmentedControl
        label={t("reminders.custom.unit")}
        options={CUSTOM_UNITS.map(value => ({
          value,
          label: t(`reminders.custom.units.${value}`),
        }))}
        value={unitField.value}
        onChange={unitField.onChange}
      />
    </Sheet>
  )
}
