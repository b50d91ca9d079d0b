import type { Person } from "@/lib/records/types"

export function MetAgainTile(_props: { person: Person }) {
  return null
}
