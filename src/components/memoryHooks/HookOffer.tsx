import type { PersonEntry } from "@/lib/people/entries"

export function HookOffer(_props: { entry: PersonEntry }) {
  return null
}
