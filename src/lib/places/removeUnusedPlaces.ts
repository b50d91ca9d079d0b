import type { RecordWriter } from "@/lib/records/RecordWriter"

/** Deletes those of `placeIds` that no person or encounter refers to. */
export async function removeUnusedPlaces(writer: RecordWriter, placeIds: (string | null)[]) {
  const meetings = [
    ...(await writer.listWhere("people", "placeId", placeIds)),
    ...(await writer.listWhere("encounters", "placeId", placeIds)),
  ]
  const usedPlaceIds = new Set(meetings.map(meeting => meeting.placeId))
  const unusedPlaceIds = placeIds.filter(id => id !== null).filter(id => !usedPlaceIds.has(id))
  await writer.remove("places", unusedPlaceIds)
}
