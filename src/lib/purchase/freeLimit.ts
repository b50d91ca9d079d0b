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
