import { flattenObject } from "es-toolkit/object"

import { i18n, LANGUAGES, type Language } from "./index"

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== "en")

/** The registered texts of `language` by dotted key, without the English fallback. */
function getTexts(language: Language): Record<string, string> {
  return flattenObject(i18n.getResourceBundle(language, "translation"))
}

function findKeys(language: Language, predicate: (text: string, key: string) => boolean) {
  return Object.entries(getTexts(language))
    .filter(([key, text]) => predicate(text, key))
    .map(([key]) => key)
}

/** The English keys, with each plural expanded to the plural categories of `language`. */
function listExpectedKeys(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
  const keys = Object.keys(getTexts("en")).flatMap(key =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
      : key
  )
  return new Set(keys)
}

function getSortedPlaceholders(text: string) {
  return [...(text.match(PLACEHOLDER_PATTERN) ?? [])].sort().join()
}

describe.each(LANGUAGES)("%s", language => {
  test("has exactly the English keys, in all of its plural categories", () => {
    expect(new Set(Object.keys(getTexts(language)))).toEqual(listExpectedKeys(language))
  })

  test("has no empty text", () => {
    expect(findKeys(language, text => text.trim() === "")).toEqual([])
  })
})

describe.each(TRANSLATED_LANGUAGES)("the %s translation", language => {
  test("has the placeholders of the English text", () => {
    const englishTexts = getTexts("en")
    const mismatchedKeys = findKeys(language, (text, key) => {
      const englishText =
        englishTexts[key] ?? englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, "_other")]
      return getSortedPlaceholders(text) !== getSortedPlaceholders(englishText)
    })

    expect(mismatchedKeys).toEqual([])
  })

  test("uses typographic quotation marks, apostrophes and ellipses", () => {
    expect(findKeys(language, text => /["']|\.\.\./.test(text))).toEqual([])
  })
})

test("French has non-breaking spaces before high punctuation and inside guillemets", () => {
  // A colon between digits is part of a time.
  const missingSpacePattern = /[^\u00a0][?!;»]|[^\u00a0\d]:|«[^\u00a0]/
  expect(findKeys("fr", text => missingSpacePattern.test(text))).toEqual([])
})
