import type { Records } from "@/lib/records/types"

/** Every other record belongs to a person. */
export function selectIsNotebookEmpty({ people, folders }: Records) {
  return people.size === 0 && folders.size === 0
}
