import type { Person } from "@/lib/records/types"

export function AddPictureChips(_props: { person: Person }) {
  return null
}
