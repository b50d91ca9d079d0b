import type { Person, Records } from "@/lib/records/types"

/** Among this many cards with the same front, Hint and elimination still identify a person. */
const MAX_IDENTICAL_CARD_COUNT = 5

export function hasCue({ hook, note, photoUri, sketchUri }: Person) {
  return !!(hook ?? note ?? photoUri ?? sketchUri)
}

/**
 * The people among `personIds` whose card nobody could answer. A card without a cue shows only the
 * place and the day of the meeting, and those of a pasted class are all the same.
 */
export function findUnidentifiableIds(
  personIds: string[],
  { people, places }: Pick<Records, "people" | "places">
) {
  const idsByFront = new Map<string, string[]>()
  for (const personId of personIds) {
    const person = people.get(personId)
    if (!person || hasCue(person)) continue
    const placeLabel = person.placeId && places.get(person.placeId)?.label
    const front = `${new Date(person.metAt).toDateString()} ${placeLabel ?? ""}`
    const identicalIds = idsByFront.get(front) ?? []
    identicalIds.push(personId)
    idsByFront.set(front, identicalIds)
  }
  return new Set(
    [...idsByFront.values()].filter(ids => ids.length > MAX_IDENTICAL_CARD_COUNT).flat()
  )
}
