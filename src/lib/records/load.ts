import type { Services } from "@/services"

import { readRecords } from "./access"
import { indexRecords } from "./RecordReader"
import { useRecordStore } from "./store"

const FIRST_PAGE_SIZE = 30

const FIRST_PAGE_CLAUSE = `
  WHERE id IN (
    SELECT id FROM (SELECT id, metAt FROM people ORDER BY metAt DESC LIMIT ${FIRST_PAGE_SIZE})
    UNION SELECT personId FROM (
      SELECT personId FROM encounters GROUP BY personId
      ORDER BY max(metAt) DESC LIMIT ${FIRST_PAGE_SIZE}
    )
  )`

/** Loads the most recently met people, so that launch time does not grow with the notebook. */
export function loadFirstPage(services: Services) {
  return readRecords(services, async reader => {
    const people = await reader.list("people", FIRST_PAGE_CLAUSE)
    const personIds = people.map(person => person.id)
    const encounters = await reader.listWhere("encounters", "personId", personIds)
    const placeIds = [...people, ...encounters].map(meeting => meeting.placeId)
    useRecordStore.setState({
      people: indexRecords("people", people),
      encounters: indexRecords("encounters", encounters),
      places: indexRecords("places", await reader.listWhere("places", "id", placeIds)),
      folders: indexRecords("folders", await reader.list("folders")),
      isComplete: false,
    })
  })
}

export function loadAllRecords(services: Services) {
  return readRecords(services, async reader => {
    // Sorting an almost sorted list, as the screens do after each change, takes linear time.
    const records = await reader.getAll("ORDER BY metAt DESC, rowid")
    useRecordStore.setState({ ...records, isComplete: true })
  })
}
