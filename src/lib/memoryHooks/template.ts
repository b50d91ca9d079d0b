import type { Language } from "@/lib/i18n"
import { MAX_HOOK_LENGTH } from "@/lib/people/schema"
import { countCodePoints, getInitial } from "@/lib/text/characters"
import { normalizeText } from "@/lib/text/normalizeText"

import { listAdjectives } from "./adjectives"
import { listNameWords, MAX_HOOK_WORD_COUNT, splitWords } from "./nameWords"

export type HookSubject = {
  name: string
  pronunciation: string | null
  placeLabel: string | null
  locality: string | null
}

type Grammar = {
  describe(adjective: string, name: string): string
  formatOrigin(placeName: string): string
}

const describeDirectly = (adjective: string, name: string) => `${adjective} ${name}`

function formatFrenchOrigin(placeName: string) {
  if (placeName.startsWith("Le ")) return `du ${placeName.slice("Le ".length)}`
  if (placeName.startsWith("Les ")) return `des ${placeName.slice("Les ".length)}`
  return /^[aeiou]/.test(normalizeText(placeName)) ? `d’${placeName}` : `de ${placeName}`
}

const GRAMMARS: Record<Language, Grammar> = {
  en: { describe: describeDirectly, formatOrigin: placeName => `from ${placeName}` },
  de: {
    // Directly before a name, a German adjective would take a gendered ending.
    describe: (adjective, name) => `${adjective} wie ${name}`,
    formatOrigin: placeName => `aus ${placeName}`,
  },
  es: { describe: describeDirectly, formatOrigin: placeName => `de ${placeName}` },
  fr: { describe: describeDirectly, formatOrigin: formatFrenchOrigin },
}

function findLatinInitial(text: string | null) {
  return /^[a-z]/.exec(normalizeText(getInitial(text ?? "")))?.[0]
}

function isWithinLimits(hook: string) {
  return splitWords(hook).length <= MAX_HOOK_WORD_COUNT && countCodePoints(hook) <= MAX_HOOK_LENGTH
}

/**
 * Every hook of the form "Daring Dana Whitfield from Lisbon". One that would be too long loses
 * the family name, and then the place.
 */
export function listTemplateHooks(subject: HookSubject, language: Language) {
  const { describe, formatOrigin } = GRAMMARS[language]
  const nameWords = listNameWords(subject.name)
  const fullName = nameWords.join(" ")
  const givenName = nameWords[0] ?? fullName
  const placeName = subject.locality ?? subject.placeLabel
  const origin = placeName ? ` ${formatOrigin(placeName)}` : ""
  const initial = findLatinInitial(fullName) ?? findLatinInitial(subject.pronunciation)

  return listAdjectives(language, initial).map(adjective => {
    const shortHook = describe(adjective, givenName)
    const hooks = [describe(adjective, fullName) + origin, shortHook + origin]
    return hooks.find(isWithinLimits) ?? shortHook
  })
}
