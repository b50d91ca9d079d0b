import { maxBy } from "es-toolkit/array/maxBy"

import { indexRecords, type RecordReader } from "@/lib/records/RecordReader"
import { getHue } from "@/lib/theme/hues"

import type { SnapshotPerson } from "./messages"

export const MAX_PERSON_COUNT = 100

const RECENT_CLAUSE = `
  ORDER BY max(
    metAt,
    coalesce((SELECT max(metAt) FROM encounters WHERE personId = people.id), people.metAt)
  ) DESC
  LIMIT ${MAX_PERSON_COUNT}`

/** The most recently met people, each with the time and place of their latest meeting. */
export async function listRecentPeople(reader: RecordReader): Promise<SnapshotPerson[]> {
  const people = await reader.list("people", RECENT_CLAUSE)
  const personIds = people.map(person => person.id)
  const encounters = await reader.listWhere("encounters", "personId", personIds)
  const placeIds = [...people, ...encounters].map(meeting => meeting.placeId)
  const places = indexRecords("places", await reader.listWhere("places", "id", placeIds))

  return people.map(person => {
    const { id, name, hook } = person
    const meetings = [person, ...encounters.filter(encounter => encounter.personId === id)]
    const { metAt, placeId } = maxBy(meetings, meeting => meeting.metAt) ?? person
    const place = placeId === null ? undefined : places.get(placeId)
    return { id, name, hook, place: place?.label ?? null, metAt, hue: getHue(id) }
  })
}
