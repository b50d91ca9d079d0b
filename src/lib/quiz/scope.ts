import { uniq } from "es-toolkit/array/uniq"
import memoizeOne from "memoize-one"

import { selectEntries, type PersonEntry } from "@/lib/people/entries"
import { selectPlaceGroup } from "@/lib/places/groups"
import type { Records } from "@/lib/records/types"

import { isDue } from "./schedule"

/** Which people a quiz asks about. */
export type QuizScope =
  | { type: "due" }
  | { type: "all" }
  | { type: "people"; personIds: string[] }
  | { type: "folder"; folderId: string }
  | { type: "place"; placeKey: string }

export const DUE_SCOPE: QuizScope = { type: "due" }

const listDueIds = memoizeOne(
  (entries: PersonEntry[], quizStats: Records["quizStats"], now: number) => {
    const dueIds: string[] = []
    for (const { person } of entries) {
      if (isDue(quizStats.get(person.id), now)) dueIds.push(person.id)
    }
    return dueIds
  }
)

/** Most recently met first, because those names fade fastest. */
export function selectDueIds(records: Records, now: number) {
  return listDueIds(selectEntries(records), records.quizStats, now)
}

export function listScopeIds(scope: QuizScope, records: Records, now: number): string[] {
  switch (scope.type) {
    case "due":
      return selectDueIds(records, now)
    case "all":
      return [...records.people.keys()]
    case "people":
      return uniq(scope.personIds).filter(personId => records.people.has(personId))
    case "folder":
      return [...records.people.values()]
        .filter(person => person.folderIds.includes(scope.folderId))
        .map(person => person.id)
    case "place":
      return selectPlaceGroup(records, scope.placeKey)?.entries.map(entry => entry.person.id) ?? []
  }
}
