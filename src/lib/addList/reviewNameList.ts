import { ValidationError } from "yup"

import type { PersonEntry } from "@/lib/people/entries"
import { personDetailsSchema } from "@/lib/people/schema"
import { getNormalizedName } from "@/lib/people/search"
import { normalizeText } from "@/lib/text/normalizeText"

import type { ListedPerson } from "./parseNameList"

export const listedPersonSchema = personDetailsSchema.pick(["name", "hook"])

export type ReviewedPerson = ListedPerson & {
  /** A message for `translateFieldError`. A line that has one is not saved. */
  error: string | undefined
  /** Where the same name already occurs. Two people can share a name, so the line is saved. */
  duplicateOf: "notebook" | "list" | null
}

function findValidationError({ name, hook }: ListedPerson) {
  try {
    listedPersonSchema.validateSync({ name, hook })
    return undefined
  } catch (error) {
    if (error instanceof ValidationError) return error.message
    throw error
  }
}

export function reviewNameList(people: ListedPerson[], entries: PersonEntry[]): ReviewedPerson[] {
  const sourcesByName = new Map<string, "notebook" | "list">(
    entries.map(entry => [getNormalizedName(entry), "notebook"])
  )
  return people.map(person => {
    const error = findValidationError(person)
    if (error) return { ...person, error, duplicateOf: null }
    const name = normalizeText(person.name)
    const duplicateOf = sourcesByName.get(name) ?? null
    if (!duplicateOf) sourcesByName.set(name, "list")
    return { ...person, error, duplicateOf }
  })
}
