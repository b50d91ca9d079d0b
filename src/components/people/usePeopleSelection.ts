import { useIsFocused } from "@react-navigation/native"
import { xor } from "es-toolkit/array/xor"
import { useState } from "react"

import { useBackButton } from "@/hooks/useBackButton"
import type { PersonEntry } from "@/lib/people/entries"

/** The state of selecting several of `entries`. The Android back button ends it. */
export function usePeopleSelection(entries: PersonEntry[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null)
  const stop = () => setSelectedIds(null)

  useBackButton(useIsFocused() && selectedIds !== null, stop)

  return {
    selectedIds,
    /** Leaves out anyone who is no longer in `entries`. */
    selectedPeople: selectedIds
      ? entries.map(entry => entry.person).filter(person => selectedIds.has(person.id))
      : [],
    start: () => setSelectedIds(new Set()),
    stop,
    select: (personIds: string[]) => setSelectedIds(new Set(personIds)),
    togglePerson: (personId: string) =>
      setSelectedIds(previousIds => new Set(xor([...(previousIds ?? [])], [personId]))),
  }
}

export type SelectionState = ReturnType<typeof usePeopleSelection>
