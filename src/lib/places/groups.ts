import memoizeOne from "memoize-one"

import { selectEntries, type PersonEntry } from "@/lib/people/entries"
import type { Place, Records } from "@/lib/records/types"

import { getPlaceKey, hasPin } from "./placeDetails"

export type PlaceGroup = {
  key: string
  /** The place of the latest meeting. Null for people without any location. */
  place: Place | null
  lastMetAt: number
  /** Each person once. */
  entries: PersonEntry[]
}

// Neither can equal a result of `getPlaceKey`, which always contains a line break.
const UNLABELLED_PIN_KEY = "unlabelledPin"
const NO_LOCATION_KEY = "noLocation"

/** Many meetings share a label, and normalising it is most of the cost of grouping. */
function createKeyLookup() {
  const keysByLabel = new Map<string, Map<string | null, string>>()
  return (place: Place) => {
    if (place.label === null) return hasPin(place) ? UNLABELLED_PIN_KEY : null
    let keysByLocality = keysByLabel.get(place.label)
    if (!keysByLocality) keysByLabel.set(place.label, (keysByLocality = new Map()))
    let key = keysByLocality.get(place.locality)
    if (key === undefined) keysByLocality.set(place.locality, (key = getPlaceKey(place)))
    return key
  }
}

/**
 * Groups people by the label and town of each meeting, latest first. Two groups follow so that
 * everyone is listed: pins without a label, and people with neither a pin nor a label.
 */
export function groupByPlace(entries: PersonEntry[]) {
  const getKey = createKeyLookup()
  const groups = new Map<string, PlaceGroup>()

  function addMeeting(key: string, entry: PersonEntry, place: Place | null, metAt: number) {
    const group = groups.get(key)
    if (!group) return void groups.set(key, { key, place, lastMetAt: metAt, entries: [entry] })
    if (group.entries[group.entries.length - 1] !== entry) group.entries.push(entry)
    if (metAt <= group.lastMetAt) return
    group.lastMetAt = metAt
    group.place = place
  }

  for (const entry of entries) {
    let hasLocation = false
    for (const { place, metAt } of entry.meetings) {
      const key = place && getKey(place)
      if (key === null) continue
      addMeeting(key, entry, place, metAt)
      hasLocation = true
    }
    if (!hasLocation) addMeeting(NO_LOCATION_KEY, entry, null, entry.meetings[0].metAt)
  }

  const labelledGroups = [...groups.values()]
    .filter(isLabelled)
    .sort((first, second) => second.lastMetAt - first.lastMetAt)
  const otherGroups = [UNLABELLED_PIN_KEY, NO_LOCATION_KEY].flatMap(key => groups.get(key) ?? [])
  return [...labelledGroups, ...otherGroups]
}

export function isLabelled({ key }: PlaceGroup) {
  return key !== UNLABELLED_PIN_KEY && key !== NO_LOCATION_KEY
}

const getAllGroups = memoizeOne(groupByPlace)

export function selectPlaceGroup(records: Records, placeKey: string) {
  return getAllGroups(selectEntries(records)).find(group => group.key === placeKey)
}
