import type { TFunction } from "i18next"

import type { PersonEntry } from "@/lib/people/entries"

const MAX_NAME_COUNT = 3

/** "Teo, Dana, Sam and 2 others" */
export function formatNames(t: TFunction, entries: PersonEntry[]) {
  const names = entries
    .slice(0, MAX_NAME_COUNT)
    .map(entry => entry.person.name)
    .join(", ")
  const count = entries.length - MAX_NAME_COUNT
  return count > 0 ? t("common.namesAndOthers", { names, count }) : names
}
