import type { TFunction } from "i18next"

import type { FieldErrorMessage } from "@/lib/records/fieldSchemas"

/** Renders a message from `encodeFieldError` in the user's language. */
export function translateFieldError(t: TFunction, encodedMessage: string | undefined) {
  if (!encodedMessage) return undefined
  const { key, count = 0 }: FieldErrorMessage = JSON.parse(encodedMessage)
  return t(`validation.${key}`, { count })
}
