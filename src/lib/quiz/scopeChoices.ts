import { groupByFolder, selectFolders } from "@/lib/folders/selectors"
import { selectEntries } from "@/lib/people/entries"
import { groupByPlace } from "@/lib/places/groups"
import type { Records } from "@/lib/records/types"
import { normalizeText } from "@/lib/text/normalizeText"

import type { QuizScope } from "./scope"

export type ScopeChoice = {
  scope: QuizScope
  label: string
  description?: string
  personCount: number
}

/** Folders that have members, in alphabetical order. */
export function listFolderChoices(records: Records): ScopeChoice[] {
  return groupByFolder(selectFolders(records), selectEntries(records))
    .filter(group => group.entries.length > 0)
    .map(({ folder, entries }) => ({
      scope: { type: "folder", folderId: folder.id },
      label: folder.name,
      personCount: entries.length,
    }))
}

/** Labelled places, latest meeting first. */
export function listPlaceChoices(records: Records): ScopeChoice[] {
  return groupByPlace(selectEntries(records)).flatMap(({ key, place, entries }) => {
    if (!place?.label) return []
    return {
      scope: { type: "place", placeKey: key },
      label: place.label,
      description: place.locality ?? undefined,
      personCount: entries.length,
    }
  })
}

export function filterChoices(choices: ScopeChoice[], query: string) {
  const words = normalizeText(query).split(" ")
  return choices.filter(({ label, description = "" }) => {
    const text = normalizeText(`${label} ${description}`)
    return words.every(word => text.includes(word))
  })
}
