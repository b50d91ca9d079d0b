import { yupResolver } from "@hookform/resolvers/yup"
import { FormProvider, useForm, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { FormTextField } from "@/components/ui/FormTextField"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import type { ListedPerson } from "@/lib/addList/parseNameList"
import { listedPersonSchema } from "@/lib/addList/reviewNameList"

type ListedPersonSheetProps = { person: ListedPerson; onSave: (person: ListedPerson) => void }

export function ListedPersonSheet({
  person: { lineNumber, name, hook },
  onSave,
}: ListedPersonSheetProps) {
  const { t } = useTranslation()
  const { close } = useOverlay()
  const form = useForm({ resolver: yupResolver(listedPersonSchema), defaultValues: { name, hook } })
  const { isDirty } = useFormState({ control: form.control })
  const submit = form.handleSubmit(values => {
    onSave({ lineNumber, name: values.name, hook: values.hook ?? "" })
    close()
  })

  return (
    <Sheet
      title={t("addList.line", { lineNumber })}
      hasUnsavedChanges={isDirty}
      footer={<Button variant="raised" label={t("common.done")} onPress={submit} />}
    >
      <FormProvider {...form}>
        <FormTextField
          name="name"
          label={t("fields.name")}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField name="hook" label={t("fields.hook")} />
      </FormProvider>
    </Sheet>
  )
}
