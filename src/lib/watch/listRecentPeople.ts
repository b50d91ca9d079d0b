import { joinEntries } from "@/lib/people/entries"
import { readRecentPeople } from "@/lib/records/readRecentPeople"
import { indexRecords, type RecordReader } from "@/lib/records/RecordReader"
import { getHue } from "@/lib/theme/hues"

import type { SnapshotPerson } from "./messages"

export const MAX_PERSON_COUNT = 100

/** The most recently met people, each with the time and place of their latest meeting. */
export async function listRecentPeople(reader: RecordReader): Promise<SnapshotPerson[]> {
  const records = await readRecentPeople(reader, MAX_PERSON_COUNT)
  return joinEntries({ ...records, folders: indexRecords("folders", []) })
    .slice(0, MAX_PERSON_COUNT)
    .map(({ person: { id, name, hook }, meetings: [{ metAt, place }] }) => ({
      id,
      name,
      hook,
      place: place?.label ?? null,
      metAt,
      hue: getHue(id),
    }))
}
