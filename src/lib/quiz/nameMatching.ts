import { uniq } from "es-toolkit/array/uniq"
import { windowed } from "es-toolkit/array/windowed"

import { normalizeText } from "@/lib/text/normalizeText"

/** A code point with its combining marks, which include the half-width kana voicing marks. */
const CHARACTER_PATTERN = /.[\p{M}\uff9e\uff9f]*/gsu
const LETTER_PATTERN = /[\p{L}\p{M}]/u
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['-][\p{L}\p{M}\p{N}]+)*/gu
/** Scripts that have no spaces between words, or that attach particles to a name. */
const UNSPACED_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}\p{sc=Arabic}\p{sc=Hebrew}]/u
const HAN_PATTERN = /\p{sc=Han}/gu
const HANGUL_RUN_PATTERN = /\p{sc=Hangul}+/gu
const PART_SEPARATOR_PATTERN = /['\-\p{N}\p{sc=Han}]/u
const CASE_CHANGE_PATTERN = /(\p{Ll})(\p{Lu})/gu
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60
/** Below this length, a part followed by "s" is usually another word ("Al", "als"). */
const MIN_SUFFIXED_LENGTH = 3

export type Character = {
  text: string
  /** Without case and accents. Empty for an invisible character. */
  folded: string
}

function foldCharacter(text: string) {
  if (/^\p{Cf}$/u.test(text)) return ""
  if (/^\s$/.test(text)) return " "
  return normalizeText(text).replace(/[ァ-ヶ]/g, katakana =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
  )
}

export function splitCharacters(text: string): Character[] {
  const characters = text.normalize("NFC").match(CHARACTER_PATTERN) ?? []
  return characters.map(character => ({ text: character, folded: foldCharacter(character) }))
}

export function foldText(text: string) {
  return splitCharacters(text)
    .map(character => character.folded)
    .join("")
}

export function isUpperCase({ text }: Character) {
  return text !== text.toLowerCase()
}

/** Whether `character` is a letter of a script that separates its words with spaces. */
export function isSpacedLetter(character: Character | undefined): character is Character {
  return (
    !!character && LETTER_PATTERN.test(character.folded) && !UNSPACED_PATTERN.test(character.folded)
  )
}

/** The folded strings that reveal `name`. */
function listNameParts(name: string) {
  const foldedName = foldText(name).trim()
  const words = foldedName.match(WORD_PATTERN) ?? []
  // Han and Hangul names do not mark where the family name ends.
  const hanCharacters = foldedName.match(HAN_PATTERN) ?? []
  const hangulPairs = (foldedName.match(HANGUL_RUN_PATTERN) ?? []).flatMap(run =>
    windowed([...run], 2).map(pair => pair.join(""))
  )
  // "Dana" of "DanaW", "Sam" of "Sam2", and "Dwyer" of "O'Dwyer".
  const wordParts = (
    foldText(name.replace(CASE_CHANGE_PATTERN, "$1-$2")).match(WORD_PATTERN) ?? []
  ).flatMap(word => word.split(PART_SEPARATOR_PATTERN))
  return uniq([
    foldedName,
    ...words,
    // Not the "o" of "O'Dwyer", which "o'clock" also has.
    ...wordParts.filter(part => part.length > 1),
    ...words.map(word => word.replaceAll("'", " ")),
    // Joined spellings, as in an email address.
    ...[...words, words.join("")].map(word => word.replace(/['-]/g, "")),
    ...hanCharacters,
    ...hangulPairs,
  ]).filter(part => part !== "")
}

/** Whether a word can start at `index`. A change to upper case counts, as in "TattooedTeo". */
function isWordBoundary(characters: Character[], index: number) {
  const [previous, next] = [characters[index - 1], characters[index]]
  if (!isSpacedLetter(previous) || !isSpacedLetter(next)) return true
  return !isUpperCase(previous) && isUpperCase(next)
}

/** Whether the characters from `start` to before `end` are a word, or a word less a final "s". */
function isWholeWord(characters: Character[], start: number, end: number) {
  const hasSuffix =
    end - start >= MIN_SUFFIXED_LENGTH &&
    characters[end]?.folded === "s" &&
    isWordBoundary(characters, end + 1)
  return isWordBoundary(characters, start) && (isWordBoundary(characters, end) || hasSuffix)
}

/** Returns the indexes of the `characters` that spell a part of `name`. */
export function findNameIndexes(characters: Character[], name: string) {
  const foldedText = characters.map(character => character.folded).join("")
  // Folding changes lengths ("ß" becomes "ss"), so each offset maps back to its character.
  const indexByOffset = characters.flatMap(({ folded }, index) => folded.split("").map(() => index))
  const nameIndexes = new Set<number>()

  for (const part of listNameParts(name)) {
    let offset = foldedText.indexOf(part)
    while (offset !== -1) {
      const start = indexByOffset[offset] ?? 0
      const end = (indexByOffset[offset + part.length - 1] ?? 0) + 1
      if (isWholeWord(characters, start, end)) {
        for (let index = start; index < end; index++) nameIndexes.add(index)
      }
      offset = foldedText.indexOf(part, offset + 1)
    }
  }
  return nameIndexes
}
