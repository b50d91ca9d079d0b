import type { Services } from "@/services"

import { readRecords } from "./access"
import { readRecentPeople } from "./readRecentPeople"
import { indexRecords } from "./RecordReader"
import { useRecordStore } from "./store"

const FIRST_PAGE_SIZE = 30

/** Loads the most recently met people, so that launch time does not grow with the notebook. */
export function loadFirstPage(services: Services) {
  return readRecords(services, async reader => {
    useRecordStore.setState({
      ...(await readRecentPeople(reader, FIRST_PAGE_SIZE)),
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
