import type { Unsubscribe } from "./types"

export type NativeEvent = {
  id: string
  type: "notificationAction" | "watchMessage" | "captureIntent"
  /** Epoch milliseconds. */
  createdAt: number
  /** JSON text, not yet validated. */
  payload: string
}

/** Events that native code wrote to disk, possibly while JavaScript was not running. */
export interface NativeEventQueue {
  /** Oldest first. */
  list(): Promise<NativeEvent[]>
  remove(id: string): Promise<void>
  subscribe(listener: () => void): Unsubscribe
}
