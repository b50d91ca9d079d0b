import { selectEntries } from "@/lib/people/entries"
import { findNearbyPeople, useUserPositionStore } from "@/lib/places/nearby"
import { useRecordStore } from "@/lib/records/store"

export function useNearbyPeople() {
  const entries = useRecordStore(selectEntries)
  const position = useUserPositionStore(state => state.position)
  return position ? findNearbyPeople(entries, position) : []
}
