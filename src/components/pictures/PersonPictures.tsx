import type { Person } from "@/lib/records/types"

export function PersonPictures(_props: { person: Person }) {
  return null
}
