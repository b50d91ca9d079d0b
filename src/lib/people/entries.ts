import { groupBy } from "es-toolkit/array/groupBy"
import memoizeOne from "memoize-one"

import type { Encounter, Folder, Person, Place, Records } from "@/lib/records/types"

export type Meeting = {
  metAt: number
  place: Place | null
  /** Null for the first meeting, which the person record holds. */
  encounter: Encounter | null
}

/** A person joined with their places and folders. The object is reused while none of them changes. */
export type PersonEntry = {
  person: Person
  /** Where they were first met. */
  place: Place | null
  /** Every meeting, latest first. */
  meetings: [Meeting, ...Meeting[]]
  folders: Folder[]
}

type EntryRecords = Pick<Records, "people" | "places" | "folders" | "encounters">

const NO_ENCOUNTERS: Encounter[] = []

const entryCache = new WeakMap<Person, PersonEntry>()

const encounterGroupCache = new WeakMap<Records["encounters"], Map<string, Encounter[]>>()

function groupEncounters(encounters: Records["encounters"]) {
  const groups =
    encounterGroupCache.get(encounters) ??
    new Map(Object.entries(groupBy([...encounters.values()], encounter => encounter.personId)))
  encounterGroupCache.set(encounters, groups)
  return groups
}

function getPlace(records: EntryRecords, placeId: string | null) {
  return placeId === null ? null : (records.places.get(placeId) ?? null)
}

/** Plain loops, because this runs for everyone after each change. */
function isEntryCurrent(entry: PersonEntry, encounters: Encounter[], records: EntryRecords) {
  if (entry.meetings.length !== encounters.length + 1) return false
  for (const { place, encounter } of entry.meetings) {
    if (place && place !== records.places.get(place.id)) return false
    if (encounter && !encounters.includes(encounter)) return false
  }
  for (const folder of entry.folders) if (folder !== records.folders.get(folder.id)) return false
  return true
}

function getEntry(person: Person, records: EntryRecords, encounters = NO_ENCOUNTERS) {
  const cachedEntry = entryCache.get(person)
  if (cachedEntry && isEntryCurrent(cachedEntry, encounters, records)) return cachedEntry

  const place = getPlace(records, person.placeId)
  const meetings: PersonEntry["meetings"] = [{ metAt: person.metAt, place, encounter: null }]
  for (const encounter of encounters) {
    meetings.unshift({
      metAt: encounter.metAt,
      place: getPlace(records, encounter.placeId),
      encounter,
    })
  }
  if (meetings.length > 1) meetings.sort((first, second) => second.metAt - first.metAt)
  const folders = person.folderIds.flatMap(folderId => records.folders.get(folderId) ?? [])
  const entry = { person, place, meetings, folders }
  entryCache.set(person, entry)
  return entry
}

/** The people of `records`, most recently met first. */
export function joinEntries(records: EntryRecords) {
  const encountersByPerson = groupEncounters(records.encounters)
  return Array.from(records.people.values(), person =>
    getEntry(person, records, encountersByPerson.get(person.id))
  ).sort((first, second) => second.meetings[0].metAt - first.meetings[0].metAt)
}

const joinStoredEntries = memoizeOne(
  (
    people: Records["people"],
    places: Records["places"],
    folders: Records["folders"],
    encounters: Records["encounters"]
  ) => joinEntries({ people, places, folders, encounters })
)

/** `joinEntries` for the store. The array is reused while none of the four tables changes. */
export function selectEntries({ people, places, folders, encounters }: EntryRecords) {
  return joinStoredEntries(people, places, folders, encounters)
}

export function selectEntry(records: EntryRecords, personId: string) {
  const person = records.people.get(personId)
  return person && getEntry(person, records, groupEncounters(records.encounters).get(personId))
}
