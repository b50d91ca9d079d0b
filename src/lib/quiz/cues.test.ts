import { range } from "es-toolkit/math"

import { EMPTY_PLACE_DETAILS } from "@/lib/places/placeDetails"
import { indexRecords } from "@/lib/records/RecordReader"
import type { Person } from "@/lib/records/types"
import { DAY_MS } from "@/lib/time/durations"
import { buildPerson } from "@dev/samples/buildPerson"

import { findUnidentifiableIds } from "./cues"

const NOON = +new Date(2027, 0, 13, 12)
const HALL = { ...EMPTY_PLACE_DETAILS, id: "hall", label: "Hall", updatedAt: 0 }

/** Five people without a cue or a place, met minutes apart, and a sixth with `fields`. */
function countUnidentifiable(fields: Partial<Person>) {
  const people = range(6).map(index =>
    buildPerson({
      id: String(index),
      name: "Pat",
      metAt: NOON + index * 60_000,
      ...(index === 5 && fields),
    })
  )
  const records = { people: indexRecords("people", people), places: indexRecords("places", [HALL]) }
  return findUnidentifiableIds([...records.people.keys()], records).size
}

test("six identical cards are unidentifiable", () => {
  expect(countUnidentifiable({})).toBe(6)
})

test.each<Partial<Person>>([
  { hook: "Tall" },
  { note: "Plays cello" },
  { photoUri: "pat.jpg" },
  { sketchUri: "pat.png" },
  { placeId: "hall" },
  { metAt: NOON - DAY_MS },
])("five identical cards beside one with %j are identifiable", fields => {
  expect(countUnidentifiable(fields)).toBe(0)
})
