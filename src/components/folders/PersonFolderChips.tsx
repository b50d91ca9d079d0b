import type { PersonEntry } from "@/lib/people/entries"

export function PersonFolderChips(_props: { entry: PersonEntry }) {
  return null
}
