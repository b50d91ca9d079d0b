import { yupResolver } from "@hookform/resolvers/yup"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { useState } from "react"
import { Controller, FormProvider, useForm, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { mixed, object, type InferType } from "yup"

import { FormHeader } from "@/components/ui/FormHeader"
import { FormTextField } from "@/components/ui/FormTextField"
import { Text } from "@/components/ui/Text"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useUnsavedChangesGuard } from "@/components/ui/useUnsavedChangesGuard"
import { useServices } from "@/hooks/useServices"
import type { PersonEntry } from "@/lib/people/entries"
import { labelPendingPlaces } from "@/lib/places/labelPendingPlaces"
import { hasPin } from "@/lib/places/placeDetails"
import { placeLabelSchema } from "@/lib/places/schema"
import { updatePersonPlace } from "@/lib/places/updatePersonPlace"
import type { Coordinates } from "@/services/locationProvider"

import { PinField } from "./PinField"

const formSchema = object({
  label: placeLabelSchema,
  pin: mixed<Coordinates>().nullable().default(null),
})

export function EditPlaceForm({ entry: { person, place } }: { entry: PersonEntry }) {
  const { t } = useTranslation()
  const services = useServices()
  const [defaultValues] = useState({
    label: place?.label ?? null,
    pin: hasPin(place) ? { lat: place.lat, lng: place.lng } : null,
  })
  const form = useForm({ resolver: yupResolver(formSchema), defaultValues })
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const leaveScreen = useUnsavedChangesGuard(isDirty)

  async function save({ label, pin }: InferType<typeof formSchema>) {
    // An untouched field is left out, because a late fix or label may have filled it meanwhile.
    const changes = {
      label: label === defaultValues.label ? undefined : label,
      pin: isEqual(pin, defaultValues.pin) ? undefined : pin,
    }
    if (!(await reportFailure(updatePersonPlace(services, person.id, changes)))) return
    labelPendingPlaces(services).catch(console.warn)
    leaveScreen()
  }

  return (
    <FormProvider {...form}>
      <FormHeader
        title={t("places.edit.title")}
        isDirty={isDirty}
        isSubmitting={isSubmitting}
        onSave={form.handleSubmit(save)}
      />
      <View className="gap-1.5 px-4 pb-3">
        <FormTextField
          name="label"
          label={t("fields.place")}
          placeholder={t("fields.placePlaceholder")}
          enterKeyHint="done"
        />
        <Text variant="caption" className="px-1" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {t("places.edit.hint", { name: person.name })}
        </Text>
      </View>
      <Controller
        control={form.control}
        name="pin"
        render={({ field }) => (
          <PinField person={person} pin={field.value} onChange={field.onChange} />
        )}
      />
    </FormProvider>
  )
}
