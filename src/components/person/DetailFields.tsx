import { useTranslation } from "react-i18next"

import { FormTextField } from "@/components/ui/FormTextField"

import { BirthdayField } from "./BirthdayField"

/** The optional fields of `personDetailsSchema`, for the enclosing form. */
export function DetailFields({ focusedField }: { focusedField?: string }) {
  const { t } = useTranslation()
  return (
    <>
      <FormTextField
        name="note"
        label={t("fields.note")}
        multiline
        autoFocus={focusedField === "note"}
      />
      <FormTextField
        name="pronunciation"
        label={t("fields.pronunciation")}
        placeholder={t("fields.pronunciationPlaceholder")}
        autoCorrect={false}
      />
      <FormTextField name="company" label={t("fields.company")} autoCapitalize="words" />
      <FormTextField name="role" label={t("fields.role")} />
      <FormTextField name="meetingContext" label={t("fields.meetingContext")} />
      <BirthdayField autoFocus={focusedField === "birthdayDay"} />
    </>
  )
}
