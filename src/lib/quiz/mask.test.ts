import fc from "fast-check"

import { normalizeText } from "@/lib/text/normalizeText"

import { maskHook, maskText } from "./mask"

describe("maskText", () => {
  test.each([
    ["Al", "Al always talks, Al's hat", "_____ always talks, _____'s hat"],
    ["Teo Marín", "TEO, son of old marin", "_____, son of old _____"],
    ["Ines", "Ine\u0301s and INÉS", "_____ and _____"],
    ["Łucja", "lucja’s dogs", "_____’s dogs"],
    ["Strauß", "Mr STRAUSS waltzes", "Mr _____ waltzes"],
    ["İpek", "ipek means silk", "_____ means silk"],
    ["Νίκος", "Ο ΝΙΚΟΣ", "Ο _____"],
    ["Dana Whitfield", "Met Dana Whitfield here", "Met _____ here"],
    ["Dana Whitfield", "Whitfield Dana", "_____"],
    ["Dana Whitfield", "Danas Hut, the Whitfields", "_____s Hut, the _____s"],
    ["Dana Whitfield", "danawhitfield92@example.com", "_____92@example.com"],
    ["Dana", "#DancingDana @dana_k", "#Dancing_____ @______k"],
    ["Dana", "Da\u00adna", "_____"],
    ["Dana", "bandana", "bandana"],
    ["Sam2", "Sam from row 2", "_____ from row 2"],
    ["DanaW", "Dana keeps bees", "_____ keeps bees"],
    ["Anne-Marie", "Marie, Anne Marie, Annemarie", "_____, _____, _____"],
    ["Orla O’Dwyer", "O'Dwyer, ODwyer, Dwyer at 5 o'clock", "_____, _____, _____ at 5 o'clock"],
    ["Élodie", "le chat d’Élodie", "le chat d’_____"],
    ["森田葵", "森田葵さんはデザイナー", "_____さんはデザイナー"],
    ["森田葵", "森田さんの妹、葵ちゃん", "_____さんの妹、_____ちゃん"],
    ["山田さくら", "サクラの花", "_____の花"],
    ["ケン", "ゲンとケンとｹﾝ", "ゲンと_____と_____"],
    ["Ken", "Kenさんの犬", "_____さんの犬"],
    ["김민수", "민수는 바리스타", "_____는 바리스타"],
    ["สมชาย", "คุณสมชายขายกาแฟ", "คุณ_____ขายกาแฟ"],
    ["דנה", "הכלב שלדנה", "הכלב של_____"],
    ["किरण", "किरण और करण", "_____ और करण"],
    ["J.R. (Bob)", "J.R. (Bob) has a jar", "_____ has a jar"],
    [".*", "matches .* only", "matches _____ only"],
    ["$& [\\", "costs $& [\\ each", "costs _____ each"],
    ["🦊", "the 🦊 hat", "the _____ hat"],
  ])("masks %s in %s", (name, text, expected) => {
    expect(maskText(text, name)).toBe(expected)
  })

  test("leaves initials visible", () => {
    expect(maskText("Tall Teo", "Teo")).toBe("Tall _____")
  })
})

describe("maskHook", () => {
  test.each([
    ["Teo Marín", "Tattooed Teo from the espresso bar", "_attooed _____ from the espresso bar"],
    ["Al", "Al always talks, Al's hat", "_____ always talks, _____'s hat"],
    ["Élodie", "Eager, Élégante", "_ager, _légante"],
    ["teo", "TOTALLY Tea-Total", "_OTALLY _ea-_otal"],
    ["Mr Okafor", "Optimistic Okafor", "_ptimistic _____"],
    ["Teo Marín", "Mighty mornings", "Mighty mornings"],
  ])("masks %s in %s", (name, hook, expected) => {
    expect(maskHook(hook, name)).toBe(expected)
  })
})

describe("properties", () => {
  const RUN_OPTIONS = { seed: 20270113, numRuns: 500 }
  const ALPHABETS = ["abdeilnost", "áéïñøłçžễ", "αβγλμέ", "абвгдё", "森田葵李明", "さくらケン"]

  const wordArbitrary = fc
    .constantFrom(...ALPHABETS)
    .chain(letters => fc.string({ unit: fc.constantFrom(...letters), minLength: 2, maxLength: 8 }))
  const wordsArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 3 })
  const separatorArbitrary = fc.constantFrom(" ", "-", "’")
  const spellingArbitrary = fc.constantFrom<(word: string) => string>(
    word => word,
    word => word.toUpperCase(),
    word => word.normalize("NFD"),
    normalizeText
  )

  test("each part of a name becomes the same blank in every spelling", () => {
    const property = fc.property(
      wordsArbitrary,
      separatorArbitrary,
      spellingArbitrary,
      (words, separator, respell) => {
        for (const word of words) {
          expect(maskText(`1 (${respell(word)}'s)`, words.join(separator))).toBe("1 (_____'s)")
        }
      }
    )
    fc.assert(property, RUN_OPTIONS)
  })

  test("a name of arbitrary characters is matched as text", () => {
    const nameArbitrary = fc
      .oneof(fc.string(), fc.string({ unit: "grapheme" }))
      .map(name => name.trim())
      .filter(name => /^[^\p{M}\p{Cf}]/u.test(name) && !/[〔〕\p{Cf}]/u.test(name))
    const property = fc.property(nameArbitrary, name => {
      expect(maskText(`〔${name}〕`, name)).toBe("〔_____〕")
    })
    fc.assert(property, RUN_OPTIONS)
  })

  test("text without the name is unchanged", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), text => {
      expect(maskText(text, "Xqzjw")).toBe(text.normalize("NFC"))
    })
    fc.assert(property, RUN_OPTIONS)
  })
})
