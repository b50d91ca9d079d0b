import { yupResolver } from "@hookform/resolvers/yup"
import { FormProvider, useForm, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { FormTextField } from "@/components/ui/FormTextField"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { reportFailure } from "@/components/ui/toast/showToast"
import { personDetailsSchema } from "@/lib/people/schema"

const hookSchema = personDetailsSchema.pick(["hook"])

type EditHookSheetProps = { initialHook: string; onSave: (hook: string | null) => Promise<void> }

export function EditHookSheet({ initialHook, onSave }: EditHookSheetProps) {
  const { t } = useTranslation()
  const { close } = useOverlay()
  const form = useForm({ resolver: yupResolver(hookSchema), defaultValues: { hook: initialHook } })
  const { isDirty, isSubmitting } = useFormState({ control: form.control })

  const submit = form.handleSubmit(async ({ hook }) => {
    if (await reportFailure(onSave(hook))) close()
  })

  return (
    <Sheet
      title={t("memoryHooks.editTitle")}
      hasUnsavedChanges={isDirty}
      footer={
        <Button
          variant="raised"
          label={t("common.save")}
          disabled={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormProvider {...form}>
        <FormTextField
          name="hook"
          label={t("fields.hook")}
          isLabelHidden
          multiline
          placeholder={t("fields.hookPlaceholder")}
          autoFocus
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => submit()}
        />
      </FormProvider>
    </Sheet>
  )
}
