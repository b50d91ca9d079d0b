import fc from "fast-check"

import { LANGUAGES, type Language } from "@/lib/i18n"
import { MAX_HOOK_LENGTH, MAX_NAME_LENGTH } from "@/lib/people/schema"
import { countCodePoints, isBlank } from "@/lib/text/characters"

import { listAdjectives } from "./adjectives"
import { MAX_HOOK_WORD_COUNT, splitWords } from "./nameWords"
import { listTemplateHooks, type HookSubject } from "./template"

const DANA: HookSubject = { name: "Dana", pronunciation: null, placeLabel: null, locality: null }

test.each<[Language, Partial<HookSubject>, string]>([
  ["en", { locality: "Lisbon", placeLabel: "Café Lark" }, "Daring Dana from Lisbon"],
  ["en", { placeLabel: "Café Lark" }, "Daring Dana from Café Lark"],
  ["en", {}, "Daring Dana"],
  ["en", { name: "Łucja Nowak" }, "Lively Łucja Nowak"],
  ["en", { name: "Émile" }, "Energetic Émile"],
  ["en", { name: "Dr. Sam Okafor" }, "Sunny Sam Okafor"],
  ["en", { name: "森田葵", locality: "Kyoto" }, "Memorable 森田葵 from Kyoto"],
  ["en", { name: "森田葵", pronunciation: "Aoi" }, "Amazing 森田葵"],
  ["en", { name: "Ana Costa", locality: "Rio de Janeiro" }, "Amazing Ana from Rio de Janeiro"],
  ["en", { placeLabel: "The Old Bell by the river" }, "Daring Dana"],
  ["de", { locality: "Köln" }, "Dynamisch wie Dana aus Köln"],
  ["es", { locality: "Sevilla" }, "Dulce Dana de Sevilla"],
  ["fr", { locality: "Lyon" }, "Dynamique Dana de Lyon"],
  ["fr", { locality: "Évry" }, "Dynamique Dana d’Évry"],
  ["fr", { locality: "Le Havre" }, "Dynamique Dana du Havre"],
])("in %s, %j gives %j", (language, fields, expectedHook) => {
  expect(listTemplateHooks({ ...DANA, ...fields }, language)[0]).toBe(expectedHook)
})

test.each(LANGUAGES)("%s has at least three adjectives of its own for each letter", language => {
  const generalAdjectives = listAdjectives(language, undefined)
  for (const letter of "abcdefghijklmnopqrstuvwxyz") {
    const adjectives = listAdjectives(language, letter)
    expect(adjectives).not.toEqual(generalAdjectives)
    expect(new Set(adjectives).size).toBeGreaterThanOrEqual(3)
  }
})

test("any name and place give hooks within the limits", () => {
  const text = fc.string({ unit: "binary", minLength: 1, maxLength: MAX_NAME_LENGTH, size: "max" })
  const names = fc.oneof(text, fc.lorem({ maxCount: 8 })).filter(name => !isBlank(name))
  const property = fc.property(
    names,
    fc.option(names),
    fc.constantFrom(...LANGUAGES),
    (name, locality, language) => {
      for (const hook of listTemplateHooks({ ...DANA, name, locality }, language)) {
        expect(splitWords(hook).length).toBeLessThanOrEqual(MAX_HOOK_WORD_COUNT)
        expect(countCodePoints(hook)).toBeLessThanOrEqual(MAX_HOOK_LENGTH)
      }
    }
  )
  fc.assert(property, { seed: 1 })
})
