import { number, string } from "yup"

import { countCodePoints, isBlank } from "@/lib/text/characters"

/** A yup message that `translateFieldError` renders. */
export type FieldErrorMessage = { key: ValidationKey; count?: number }

type ValidationKey = keyof typeof import("@/lib/i18n/locales/en/validation").validation

/** Encodes `message` as a string, the only type that react-hook-form passes through. */
export function encodeFieldError(message: FieldErrorMessage) {
  return JSON.stringify(message)
}

function createTextSchema(maxLength: number) {
  return string().test(
    "maxLength",
    encodeFieldError({ key: "tooLong", count: maxLength }),
    value => !value || value.length <= maxLength || countCodePoints(value) <= maxLength
  )
}

/** One line. Casting trims it and collapses runs of whitespace. */
export function createRequiredTextSchema(maxLength: number, requiredKey: ValidationKey) {
  const requiredMessage = encodeFieldError({ key: requiredKey })
  return createTextSchema(maxLength)
    .transform((value: string | null) => value?.replace(/\s+/g, " ").trim())
    .required(requiredMessage)
    .test("notBlank", requiredMessage, value => !isBlank(value ?? ""))
}

/** Casting trims it and turns an empty string into null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .transform((value: string | null) => value?.trim() || null)
    .nullable()
    .default(null)
}

export const idSchema = string().required().max(100)

/** Epoch milliseconds within the range of `Date`. */
export const timestampSchema = number().integer().min(-8.64e15).max(8.64e15).required()
