import type { Person, Records } from "@/lib/records/types"

import type { RestoreMode } from "./restoreBackup"

type PeopleChanges = Record<"added" | "updated" | "unchanged" | "removed", Person[]>

/** What a restore in `mode` would do to each person. */
export function previewChanges(
  currentPeople: Records["people"],
  incomingPeople: Person[],
  mode: RestoreMode
): PeopleChanges {
  const added = incomingPeople.filter(person => !currentPeople.has(person.id))
  const changes: PeopleChanges = { added, updated: [], unchanged: [], removed: [] }
  const incomingById = new Map(incomingPeople.map(person => [person.id, person]))
  for (const person of currentPeople.values()) {
    const incoming = incomingById.get(person.id)
    if (!incoming) {
      changes[mode === "replace" ? "removed" : "unchanged"].push(person)
      continue
    }
    const isUpdated =
      mode === "replace"
        ? incoming.updatedAt !== person.updatedAt
        : incoming.updatedAt > person.updatedAt
    changes[isUpdated ? "updated" : "unchanged"].push(person)
  }
  return changes
}
