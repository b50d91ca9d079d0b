import { indexRecords, type RecordReader } from "./RecordReader"

/**
 * Reads the `count` most recently met people with their encounters and places, without scanning
 * the people table. The result can include up to `count` others, who sort after them.
 */
export async function readRecentPeople(reader: RecordReader, count: number) {
  const people = await reader.list(
    "people",
    `WHERE id IN (
       SELECT id FROM (SELECT id FROM people ORDER BY metAt DESC, rowid LIMIT ?)
       UNION SELECT personId FROM (
         SELECT personId FROM encounters GROUP BY personId ORDER BY max(metAt) DESC LIMIT ?
       )
     )
     ORDER BY metAt DESC, rowid`,
    [count, count]
  )
  const personIds = people.map(person => person.id)
  const encounters = await reader.listWhere("encounters", "personId", personIds)
  const placeIds = [...people, ...encounters].map(meeting => meeting.placeId)
  return {
    people: indexRecords("people", people),
    encounters: indexRecords("encounters", encounters),
    places: indexRecords("places", await reader.listWhere("places", "id", placeIds)),
  }
}
