import type { Unsubscribe } from "./types"

export interface NetworkMonitor {
  isOnline(): Promise<boolean>
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}
