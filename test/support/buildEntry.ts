import type { PersonEntry } from "@/lib/people/entries"
import { EMPTY_PLACE_DETAILS, type PlaceDetails } from "@/lib/places/placeDetails"
import { buildPerson } from "@dev/samples/buildPerson"

/** A person with one meeting at each of `places`, latest first. Null is a meeting without a place. */
export function buildEntry(name: string, ...places: (Partial<PlaceDetails> | null)[]): PersonEntry {
  const meetings = places.map((details, index) => ({
    metAt: -index,
    place: details && { ...EMPTY_PLACE_DETAILS, ...details, id: `${name}-${index}`, updatedAt: 0 },
    encounter: null,
  })) as PersonEntry["meetings"]
  const place = meetings.at(-1)?.place ?? null
  return { person: buildPerson({ id: name, name, metAt: 0 }), place, meetings, folders: [] }
}

export function listNames(entries: PersonEntry[]) {
  return entries.map(entry => entry.person.name)
}
