import { normalizeText } from "@/lib/text/normalizeText"

import type { PersonEntry } from "./entries"

type SearchText = { name: string; allFields: string }

const searchTextCache = new WeakMap<PersonEntry, SearchText>()

function createSearchText({ person, meetings, folders }: PersonEntry): SearchText {
  const name = normalizeText(person.name)
  const fields = [person.hook, person.note, person.company, person.role, person.meetingContext]
  for (const { place, encounter } of meetings) {
    fields.push(place?.label ?? null, place?.locality ?? null, encounter?.note ?? null)
  }
  for (const folder of folders) fields.push(folder.name)
  return { name, allFields: `${name} ${normalizeText(fields.join(" "))}` }
}

function getSearchText(entry: PersonEntry) {
  let searchText = searchTextCache.get(entry)
  if (!searchText) {
    searchText = createSearchText(entry)
    searchTextCache.set(entry, searchText)
  }
  return searchText
}

export function getNormalizedName(entry: PersonEntry) {
  return getSearchText(entry).name
}

/** Normalises the text of `entries` ahead of the first keystroke. */
export function prepareSearch(entries: PersonEntry[]) {
  entries.forEach(getSearchText)
}

function containsAll(text: string, words: string[]) {
  for (const word of words) if (!text.includes(word)) return false
  return true
}

/** Entries that contain every word of `query`: name matches first, otherwise in the given order. */
export function searchEntries(entries: PersonEntry[], query: string) {
  const normalizedQuery = normalizeText(query)
  if (normalizedQuery === "") return entries
  const words = normalizedQuery.split(" ")
  const nameMatches: PersonEntry[] = []
  const otherMatches: PersonEntry[] = []
  for (const entry of entries) {
    const { name, allFields } = getSearchText(entry)
    if (!containsAll(allFields, words)) continue
    if (containsAll(name, words)) nameMatches.push(entry)
    else otherMatches.push(entry)
  }
  return nameMatches.concat(otherMatches)
}

/** Entries whose name equals `name`, ignoring case, accents and spacing. */
export function findNamesakes(entries: PersonEntry[], name: string) {
  const normalizedName = normalizeText(name)
  return entries.filter(entry => getNormalizedName(entry) === normalizedName)
}
