import "intl-pluralrules"

import { createInstance } from "i18next"

import { de } from "./locales/de"
import { en } from "./locales/en"
import { es } from "./locales/es"
import { fr } from "./locales/fr"

export const LANGUAGES = ["en", "de", "es", "fr"] as const

export type Language = (typeof LANGUAGES)[number]

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  resources: {
    en: { translation: en },
    de: { translation: de },
    es: { translation: es },
    fr: { translation: fr },
  },
  initAsync: false,
  // Text is drawn by native views. Code that builds HTML escapes it there.
  interpolation: { escapeValue: false },
})

/** Switches to `preference`, or for "system" to the first supported of `systemLanguageCodes`. */
export async function applyLanguage(
  preference: Language | "system",
  systemLanguageCodes: string[]
) {
  const candidates = preference === "system" ? systemLanguageCodes : [preference]
  const language = candidates.find(code => LANGUAGES.some(supported => supported === code)) ?? "en"
  if (language !== i18n.language) await i18n.changeLanguage(language)
}
