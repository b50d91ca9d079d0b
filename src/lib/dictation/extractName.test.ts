import type { Language } from "@/lib/i18n"

import { extractName } from "./extractName"

test.each<[Language, string, string]>([
  ["en", "This is Dana.", "Dana"],
  ["en", "Hi, I’m Orla O’Dwyer!", "Orla O’Dwyer"],
  ["en", "her name is mary-jane watson", "Mary-Jane Watson"],
  ["en", "Jan van Dijk", "Jan van Dijk"],
  ["en", "森田葵。", "森田葵"],
  ["de", "Hallo, das ist Jürgen.", "Jürgen"],
  ["de", "Sie heißt Anna Weiß", "Anna Weiß"],
  ["es", "¡Hola! Se llama Inés.", "Inés"],
  ["es", "Él es Teo", "Teo"],
  ["fr", "Moi c’est Chloé.", "Chloé"],
  ["fr", "Elle s'appelle Éloïse", "Éloïse"],
])("in %s, %j gives %j", (language, transcript, expectedName) => {
  expect(extractName(transcript, language)).toBe(expectedName)
})

test.each<[Language, string]>([
  ["en", "Addison"],
  ["en", "Hilary"],
  ["en", "Meeta"],
  ["es", "Esther"],
  ["es", "Soyla"],
])("in %s, %s is not mistaken for a lead-in", (language, name) => {
  expect(extractName(name, language)).toBe(name)
})

test.each(["", " . ", "This is", "Um, this is…"])("%j holds no name", transcript => {
  expect(extractName(transcript, "en")).toBe("")
})
