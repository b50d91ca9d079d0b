import type { Unsubscribe } from "./types"

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can set it back. */
  getNow(): number
  /** Milliseconds from an arbitrary origin. Includes sleep, and the user cannot set it. */
  getMonotonicMs(): number
  /** Calls `listener` at least once a minute. */
  subscribe(listener: () => void): Unsubscribe
}
