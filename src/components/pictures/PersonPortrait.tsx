import type { Person } from "@/lib/records/types"

export function PersonPortrait(_props: { person: Person }) {
  return null
}
