import type { RecordReader } from "@/lib/records/RecordReader"

import { useEntitlementStore } from "./entitlement"

export const FREE_PERSON_LIMIT = 3

export class FreeLimitError extends Error {
  constructor(addedCount: number, remainingCount: number) {
    super(`Cannot add ${addedCount} people with ${remainingCount} free slots remaining`)
  }
}

/** How many more people may be added: `Infinity` after the purchase. */
export function countRemainingSlots(personCount: number, unlimited: boolean) {
  return unlimited ? Infinity : Math.max(0, FREE_PERSON_LIMIT - personCount)
}

/** `countRemainingSlots` for the database. It skips the count when there is no limit. */
export async function readRemainingSlots(reader: RecordReader) {
  const { unlimited } = useEntitlementStore.getState()
  return countRemainingSlots(unlimited ? 0 : await reader.count("people"), unlimited)
}
