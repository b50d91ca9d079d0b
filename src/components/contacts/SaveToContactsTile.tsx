import type { Person } from "@/lib/records/types"

export function SaveToContactsTile(_props: { person: Person }) {
  return null
}
