import { listNameWords } from "@/lib/memoryHooks/nameWords"
import { getInitial } from "@/lib/text/characters"

import {
  findNameIndexes,
  foldText,
  isSpacedLetter,
  isUpperCase,
  splitCharacters,
  type Character,
} from "./nameMatching"

/** A blank carries no text, so that nothing that renders it can leak the name. */
export type Segment = { type: "text"; text: string } | { type: "name" } | { type: "initial" }

/** The same width for every name, so that the length is no clue. */
const BLANKS = { name: "_____", initial: "_" }

/** Between two parts of the name, these join them into one blank. */
const NAME_JOINER_PATTERN = /^[ '-]$/

/** The letter that a suggested hook alliterates with: "O" for "Mr Okafor". */
export function getHintInitial(name: string) {
  return getInitial(listNameWords(name).join(" "))
}

function isHiddenInitial(characters: Character[], index: number, foldedInitial: string) {
  const character = characters[index]
  return (
    character?.folded === foldedInitial &&
    isUpperCase(character) &&
    !isSpacedLetter(characters[index - 1])
  )
}

/** With `hidesInitials`, capitalised words also lose a first letter that they share with `name`. */
export function splitMaskedText(text: string, name: string, { hidesInitials = false } = {}) {
  const characters = splitCharacters(text)
  const nameIndexes = findNameIndexes(characters, name)
  const foldedInitial = foldText(getHintInitial(name))
  const segments: Segment[] = []

  characters.forEach((character, index) => {
    const lastSegment = segments.at(-1)
    const joinsNameParts =
      nameIndexes.has(index - 1) &&
      nameIndexes.has(index + 1) &&
      NAME_JOINER_PATTERN.test(character.folded)

    if (nameIndexes.has(index) || joinsNameParts) {
      if (lastSegment?.type !== "name") segments.push({ type: "name" })
    } else if (hidesInitials && isHiddenInitial(characters, index, foldedInitial)) {
      segments.push({ type: "initial" })
    } else if (lastSegment?.type === "text") {
      lastSegment.text += character.text
    } else {
      segments.push({ type: "text", text: character.text })
    }
  })
  return segments
}

export function joinSegments(segments: Segment[]) {
  return segments
    .map(segment => (segment.type === "text" ? segment.text : BLANKS[segment.type]))
    .join("")
}

/** Replaces every part of `name` in `text` with a blank. */
export function maskText(text: string, name: string) {
  return joinSegments(splitMaskedText(text, name))
}

/** Like `maskText`, and also hides the initials that `hook` shares with `name`. */
export function maskHook(hook: string, name: string) {
  return joinSegments(splitMaskedText(hook, name, { hidesInitials: true }))
}
