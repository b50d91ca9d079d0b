import Languages from "lucide-react-native/icons/languages"
import Moon from "lucide-react-native/icons/moon"
import Palette from "lucide-react-native/icons/palette"
import Smartphone from "lucide-react-native/icons/smartphone"
import Sun from "lucide-react-native/icons/sun"
import { useTranslation } from "react-i18next"

import { LANGUAGES, type Language } from "@/lib/i18n"

import { SettingChoiceRow } from "./SettingChoiceRow"

/** Not translated, so that users can find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
}

export function AppearanceRows() {
  const { t } = useTranslation()
  return (
    <>
      <SettingChoiceRow
        name="theme"
        icon={Palette}
        hue="pink"
        label={t("settings.theme")}
        options={[
          { value: "system", label: t("settings.system"), icon: Smartphone },
          { value: "light", label: t("settings.light"), icon: Sun },
          { value: "dark", label: t("settings.dark"), icon: Moon },
        ]}
      />
      <SettingChoiceRow
        name="language"
        icon={Languages}
        hue="pink"
        label={t("settings.language")}
        options={[
          { value: "system", label: t("settings.system") },
          ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
      />
    </>
  )
}
