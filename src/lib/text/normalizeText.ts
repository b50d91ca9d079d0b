import { deburr } from "es-toolkit/string/deburr"

const NON_ASCII_PATTERN = /[^ -~]/
/** Only in these scripts is a mark an accent. In Devanagari or kana it makes another letter. */
const LATIN_AND_GREEK_PATTERN = /[\u00c0-\u024f\u1e00-\u1fff\u0300-\u03ff]+/g
const HEBREW_AND_ARABIC_VOWEL_PATTERN = /[\u05b0-\u05bc\u05c1\u05c2\u064b-\u0652]/g
const APOSTROPHE_PATTERN = /[‘’ʼʻ`´]/g
const HYPHEN_PATTERN = /[\u2010-\u2015]/g
const ZERO_WIDTH_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g

/** The form in which names and queries are compared: lower case, no accents, single spaces. */
export function normalizeText(text: string) {
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldUnicode(text) : text.toLowerCase()
  return foldedText.replace(/\s+/g, " ").trim()
}

function foldUnicode(text: string) {
  return text
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize("NFKC")
    .toLowerCase()
    .replace(LATIN_AND_GREEK_PATTERN, letters => deburr(letters.normalize("NFD")))
    .replace(HEBREW_AND_ARABIC_VOWEL_PATTERN, "")
    .replace(HYPHEN_PATTERN, "-")
    .replace(ZERO_WIDTH_PATTERN, "")
    .replaceAll("ς", "σ")
    .replaceAll("ё", "е")
}
