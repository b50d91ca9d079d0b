import { escapeRegExp } from "es-toolkit/string"

import { i18n } from "@/lib/i18n"

/** The app's text in the language of `i18n`, which is English unless a caller changes it. */
export const { t } = i18n

export function createPrefixPattern(prefix: string) {
  return new RegExp(`^${escapeRegExp(prefix)}`)
}

/** Matches the accessible name of a list row, which is `label`, a comma and the row's details. */
export function createRowPattern(label: string) {
  return createPrefixPattern(`${label}, `)
}
