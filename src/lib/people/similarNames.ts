import { distance } from "fastest-levenshtein"
import memoizeOne from "memoize-one"

import { normalizeText } from "@/lib/text/normalizeText"

import type { PersonEntry } from "./entries"
import { getNormalizedName } from "./search"

const MIN_WORD_LENGTH = 3
/** From this length, a query word may also be the misspelt start of a name. */
const MIN_PREFIX_LENGTH = 4
const MAX_RESULT_COUNT = 20
const WORD_SEPARATOR_PATTERN = /[ -]/

const indexNameWords = memoizeOne((entries: PersonEntry[]) => {
  const entriesByWord = new Map<string, PersonEntry[]>()
  for (const entry of entries) {
    for (const word of getNormalizedName(entry).split(WORD_SEPARATOR_PATTERN)) {
      const wordEntries = entriesByWord.get(word)
      if (wordEntries) wordEntries.push(entry)
      else entriesByWord.set(word, [entry])
    }
  }
  return [...entriesByWord].map(([word, wordEntries]) => ({
    word,
    wordEntries,
    letterMask: getLetterMask(word),
  }))
})

/** A bit for each letter in `word`. Distinct letters may share a bit. */
function getLetterMask(word: string) {
  let mask = 0
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 32)
  return mask
}

function countBits(mask: number) {
  let bitCount = 0
  for (let remaining = mask; remaining !== 0; remaining &= remaining - 1) bitCount += 1
  return bitCount
}

function getMaxEditCount(queryWord: string) {
  if (queryWord.length < MIN_WORD_LENGTH) return 0
  return queryWord.length <= 4 ? 1 : 2
}

/** The edit count from `queryWord` to `word`, or `Infinity` when they are not close. */
function scoreWord(queryWord: string, word: string, maxEditCount: number) {
  if (word.startsWith(queryWord)) return 0
  const isLengthClose = Math.abs(word.length - queryWord.length) <= maxEditCount
  const editCount = isLengthClose ? distance(queryWord, word) : Infinity
  if (editCount <= maxEditCount) return editCount
  const canBePrefix = queryWord.length >= MIN_PREFIX_LENGTH && word.length > queryWord.length
  const isPrefixClose = canBePrefix && distance(queryWord, word.slice(0, queryWord.length)) <= 1
  return isPrefixClose ? maxEditCount + 1 : Infinity
}

function scoreEntries(entries: PersonEntry[], queryWord: string) {
  const maxEditCount = getMaxEditCount(queryWord)
  const queryMask = getLetterMask(queryWord)
  const scores = new Map<PersonEntry, number>()
  for (const { word, wordEntries, letterMask } of indexNameWords(entries)) {
    // Each query letter that the word lacks costs an edit, which rules most words out cheaply.
    if (countBits(queryMask & ~letterMask) > maxEditCount) continue
    const score = scoreWord(queryWord, word, maxEditCount)
    if (score === Infinity) continue
    for (const entry of wordEntries) scores.set(entry, Math.min(score, scores.get(entry) ?? score))
  }
  return scores
}

/** Entries in whose name every word of `query` has a close spelling, closest first. */
export function findSimilarNames(entries: PersonEntry[], query: string) {
  const queryWords = normalizeText(query).split(WORD_SEPARATOR_PATTERN).filter(Boolean)
  const wordScores = queryWords.map(queryWord => scoreEntries(entries, queryWord))
  return [...(wordScores[0]?.keys() ?? [])]
    .map(entry => ({
      entry,
      score: wordScores.reduce((sum, scores) => sum + (scores.get(entry) ?? Infinity), 0),
    }))
    .filter(({ score }) => score < Infinity)
    .sort((first, second) => first.score - second.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ entry }) => entry)
}
