import { range } from "es-toolkit/math"

import { indexRecords } from "@/lib/records/RecordReader"
import { EMPTY_RECORDS } from "@/lib/records/store"
import { DAY_MS } from "@/lib/time/durations"
import { buildPerson } from "@dev/samples/buildPerson"

import { getBackupSuggestion } from "./suggestion"

const NOW = Date.UTC(2027, 0, 13)

/** Ages are in days. */
type TestCase = { count: number; addedAge: number; backupAge?: number; dismissalAge?: number }

function getReason({ count, addedAge, backupAge, dismissalAge }: TestCase) {
  const toTime = (age?: number) => (age === undefined ? null : NOW - age * DAY_MS)
  const people = range(count).map(index =>
    buildPerson({ id: `${index}`, name: "Sam", metAt: NOW - addedAge * DAY_MS })
  )
  const records = { ...EMPTY_RECORDS, people: indexRecords("people", people) }
  const history = { lastBackupAt: toTime(backupAge), dismissedAt: toTime(dismissalAge) }
  return getBackupSuggestion(records, history, NOW)?.reason ?? null
}

test.each<[TestCase, string | null]>([
  [{ count: 9, addedAge: 1 }, null],
  [{ count: 10, addedAge: 1 }, "newPeople"],
  [{ count: 10, addedAge: 2, backupAge: 1 }, null],
  [{ count: 10, addedAge: 2, dismissalAge: 1 }, null],
  [{ count: 10, addedAge: 1, dismissalAge: 2 }, "newPeople"],
  [{ count: 1, addedAge: 29, backupAge: 90 }, null],
  [{ count: 1, addedAge: 30, backupAge: 90 }, "oldChanges"],
  [{ count: 1, addedAge: 100, backupAge: 90 }, null],
  [{ count: 1, addedAge: 90, dismissalAge: 29 }, null],
  [{ count: 1, addedAge: 90, dismissalAge: 30 }, "oldChanges"],
])("%j gives the reason %s", (situation, expectedReason) => {
  expect(getReason(situation)).toBe(expectedReason)
})
