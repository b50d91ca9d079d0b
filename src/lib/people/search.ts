import memoizeOne from "memoize-one"

import type { Person } from "@/lib/records/types"
import { normalizeText } from "@/lib/text/normalizeText"

import type { PersonEntry } from "./entries"

const nameCache = new WeakMap<Person, string>()
const searchTextCache = new WeakMap<PersonEntry, string>()

export function getNormalizedName({ person }: PersonEntry) {
  let name = nameCache.get(person)
  if (name === undefined) nameCache.set(person, (name = normalizeText(person.name)))
  return name
}

function createSearchText({ person, meetings, folders }: PersonEntry) {
  const { name, hook, note, company, role, meetingContext } = person
  const fields = [name, hook, note, company, role, meetingContext]
  for (const { place, encounter } of meetings) {
    fields.push(place?.label ?? null, place?.locality ?? null, encounter?.note ?? null)
  }
  for (const folder of folders) fields.push(folder.name)
  return normalizeText(fields.join(" "))
}

function getSearchText(entry: PersonEntry) {
  let text = searchTextCache.get(entry)
  if (text === undefined) searchTextCache.set(entry, (text = createSearchText(entry)))
  return text
}

/** Normalises the text of `entries`. Calling it early takes that work off the first keystroke. */
export const prepareSearch = memoizeOne((entries: PersonEntry[]) =>
  entries.map(entry => ({ entry, name: getNormalizedName(entry), text: getSearchText(entry) }))
)

/** Entries that contain every word of `query`: name matches first, otherwise in the given order. */
export function searchEntries(entries: PersonEntry[], query: string) {
  const normalizedQuery = normalizeText(query)
  if (normalizedQuery === "") return entries

  let matches = prepareSearch(entries)
  let nameMatches = matches
  for (const word of normalizedQuery.split(" ")) {
    matches = matches.filter(({ text }) => text.includes(word))
    nameMatches = nameMatches.filter(({ name }) => name.includes(word))
  }
  const orderedMatches =
    nameMatches.length === 0 ? matches : [...new Set([...nameMatches, ...matches])]
  return orderedMatches.map(({ entry }) => entry)
}

/** Normalises the names of `entries`. Calling it early takes that work off the first save. */
export const prepareNamesakeSearch = memoizeOne((entries: PersonEntry[]) =>
  entries.map(getNormalizedName)
)

/** Entries whose name equals `name`, ignoring case, accents and spacing. */
export function findNamesakes(entries: PersonEntry[], name: string) {
  const normalizedName = normalizeText(name)
  const names = prepareNamesakeSearch(entries)
  return entries.filter((_, index) => names[index] === normalizedName)
}
