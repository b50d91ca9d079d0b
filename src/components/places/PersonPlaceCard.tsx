import type { PersonEntry } from "@/lib/people/entries"

export function PersonPlaceCard(_props: { entry: PersonEntry }) {
  return null
}
