import type { Position } from "./locationProvider"

export type PlaceLabel = { label: string; locality: string | null; country: string | null }

export interface PlaceLabeler {
  /**
   * Reverse-geocodes `position`, sending only its coordinates. Resolves to null where there is no
   * address. On a failure it rejects or, on Android, never settles.
   */
  getLabel(position: Position): Promise<PlaceLabel | null>
}
