import type { Unsubscribe } from "./types"

/** "inactive" is iOS only: the app switcher, or a system prompt over the app. */
export type AppStatus = "active" | "inactive" | "background"

export interface AppStateMonitor {
  getStatus(): AppStatus
  subscribe(listener: (status: AppStatus) => void): Unsubscribe
}
