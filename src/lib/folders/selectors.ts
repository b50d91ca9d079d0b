import { sortBy } from "es-toolkit/array/sortBy"
import memoizeOne from "memoize-one"

import type { PersonEntry } from "@/lib/people/entries"
import type { Folder, Records } from "@/lib/records/types"
import { normalizeText } from "@/lib/text/normalizeText"

export type FolderGroup = { folder: Folder; entries: PersonEntry[] }

const NUMBER_SORT_WIDTH = 10

/** Pads numbers, so that "Class 7" sorts before "Class 10". */
function getSortKey(folder: Folder) {
  return normalizeText(folder.name).replace(/\d+/g, digits =>
    digits.padStart(NUMBER_SORT_WIDTH, "0")
  )
}

const sortFolders = memoizeOne((folders: Records["folders"]) =>
  sortBy([...folders.values()], [getSortKey])
)

/** Every folder, in alphabetical order. */
export function selectFolders(records: Pick<Records, "folders">) {
  return sortFolders(records.folders)
}

/** One group for each of `folders`, empty ones included. Members keep the order of `entries`. */
export function groupByFolder(folders: Folder[], entries: PersonEntry[]) {
  const groups = new Map<string, FolderGroup>()
  for (const folder of folders) groups.set(folder.id, { folder, entries: [] })
  for (const entry of entries) {
    for (const folderId of entry.person.folderIds) groups.get(folderId)?.entries.push(entry)
  }
  return [...groups.values()]
}
