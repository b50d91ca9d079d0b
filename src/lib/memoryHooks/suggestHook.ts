import { minBy } from "es-toolkit/array/minBy"
import { shuffle } from "es-toolkit/array/shuffle"

import type { Language } from "@/lib/i18n"
import { normalizeText } from "@/lib/text/normalizeText"
import type { Services } from "@/services"

import { generateModelHook } from "./modelHook"
import { listTemplateHooks, type HookSubject } from "./template"

export type HookSuggestion = { text: string; origin: "model" | "template" }

/**
 * Asks the model, and falls back to the template. `rejectedHooks` are oldest first: the result
 * repeats one only when the template has no other, and never the latest. Never rejects.
 */
export async function suggestHook(
  services: Services,
  subject: HookSubject,
  language: Language,
  rejectedHooks: string[]
): Promise<HookSuggestion> {
  const rejectedKeys = rejectedHooks.map(normalizeText)
  const findLastRejection = (hook: string) => rejectedKeys.lastIndexOf(normalizeText(hook))

  const modelHook = await generateModelHook(services, subject, language, rejectedHooks)
  if (modelHook !== null && findLastRejection(modelHook) === -1) {
    return { text: modelHook, origin: "model" }
  }
  const templateHook = minBy(shuffle(listTemplateHooks(subject, language)), findLastRejection)
  return { text: templateHook ?? subject.name, origin: "template" }
}
