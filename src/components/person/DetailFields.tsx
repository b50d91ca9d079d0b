import AudioLines from "lucide-react-native/icons/audio-lines"
import Briefcase from "lucide-react-native/icons/briefcase"
import Building from "lucide-react-native/icons/building"
import Handshake from "lucide-react-native/icons/handshake"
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
        placeholder={t("fields.notePlaceholder")}
        multiline
        autoFocus={focusedField === "note"}
      />
      <FormTextField
        name="pronunciation"
        label={t("fields.pronunciation")}
        icon={AudioLines}
        placeholder={t("fields.pronunciationPlaceholder")}
        autoCorrect={false}
      />
      <FormTextField
        name="company"
        label={t("fields.company")}
        icon={Building}
        placeholder={t("fields.companyPlaceholder")}
        autoCapitalize="words"
      />
      <FormTextField
        name="role"
        label={t("fields.role")}
        icon={Briefcase}
        placeholder={t("fields.rolePlaceholder")}
      />
      <FormTextField
        name="meetingContext"
        label={t("fields.meetingContext")}
        icon={Handshake}
        placeholder={t("fields.meetingContextPlaceholder")}
      />
      <BirthdayField autoFocus={focusedField === "birthdayDay"} />
    </>
  )
}
