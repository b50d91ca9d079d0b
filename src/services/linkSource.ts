import type { Unsubscribe } from "./types"

export interface LinkSource {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>
  subscribe(listener: (url: string) => void): Unsubscribe
}
