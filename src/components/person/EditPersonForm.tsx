import { yupResolver } from "@hookform/resolvers/yup"
import { pick } from "es-toolkit/object/pick"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import User from "lucide-react-native/icons/user"
import { Controller, FormProvider, useForm, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { InferType } from "yup"

import { DateTimeField } from "@/components/ui/DateTimeField"
import { FormHeader } from "@/components/ui/FormHeader"
import { FormTextField } from "@/components/ui/FormTextField"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useUnsavedChangesGuard } from "@/components/ui/useUnsavedChangesGuard"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useServices"
import { personDetailsSchema } from "@/lib/people/schema"
import { updatePerson } from "@/lib/people/updatePerson"
import { timestampSchema } from "@/lib/records/fieldSchemas"
import type { Person } from "@/lib/records/types"

import { DetailFields } from "./DetailFields"

const formSchema = personDetailsSchema.shape({ metAt: timestampSchema })

type FormValues = InferType<typeof formSchema>

const FIELD_NAMES = Object.keys(formSchema.fields) as (keyof FormValues)[]

export function EditPersonForm({
  person,
  focusedField,
}: {
  person: Person
  focusedField?: string
}) {
  const { t } = useTranslation()
  const services = useServices()
  const now = useNow()
  const form = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: pick(person, FIELD_NAMES),
  })
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const leaveScreen = useUnsavedChangesGuard(isDirty)

  async function save(values: FormValues) {
    const hookSource = values.hook === person.hook ? person.hookSource : "manual"
    const metAt =
      values.metAt === person.metAt ? person.metAt : Math.min(values.metAt, services.clock.getNow())
    if (await reportFailure(updatePerson(services, person.id, { ...values, hookSource, metAt })))
      leaveScreen()
  }

  return (
    <FormProvider {...form}>
      <FormHeader
        title={t("common.edit")}
        isDirty={isDirty}
        isSubmitting={isSubmitting}
        onSave={form.handleSubmit(save)}
      />
      <ScreenScrollView>
        <FormTextField
          name="name"
          label={t("fields.name")}
          icon={User}
          className="font-bold"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          name="hook"
          label={t("fields.hook")}
          icon={Lightbulb}
          placeholder={t("fields.hookPlaceholder")}
          autoFocus={focusedField === "hook"}
        />
        <DetailFields focusedField={focusedField} />
        <Controller
          control={form.control}
          name="metAt"
          render={({ field: { value, onChange } }) => (
            <View className="pt-1">
              <ListSection>
                <ListRow label={t("fields.metDate")}>
                  <DateTimeField
                    mode="date"
                    label={t("fields.metDate")}
                    value={value}
                    maximumValue={now}
                    onChange={onChange}
                  />
                </ListRow>
                <ListRow label={t("fields.metTime")}>
                  <DateTimeField
                    mode="time"
                    label={t("fields.metTime")}
                    value={value}
                    onChange={onChange}
                  />
                </ListRow>
              </ListSection>
            </View>
          )}
        />
      </ScreenScrollView>
    </FormProvider>
  )
}
