import type { PersonEntry } from "@/lib/people/entries"

export function PersonHookCard(_props: { entry: PersonEntry }) {
  return null
}
