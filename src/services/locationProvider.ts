import type { PermissionStatus } from "./types"

export type Coordinates = { lat: number; lng: number }

export type Position = Coordinates & { accuracyM: number | null }

export interface LocationProvider {
  /** "undetermined" whenever a request would show the system's prompt. */
  getPermission(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
  /** Has no timeout. Rejects when location services are off. */
  getCurrentPosition(): Promise<Position>
  getLastKnownPosition(maxAgeMs: number): Promise<Position | null>
}
