import { delay } from "es-toolkit/promise"

import type { LocationProvider, Position } from "@/services/locationProvider"

import { FakePermission } from "./FakePermission"

export const CAFE_POSITION: Position = { lat: 38.7139, lng: -9.1394, accuracyM: 12 }

export class FakeLocationProvider implements LocationProvider {
  readonly permission = new FakePermission()
  /** Null when location services are off. */
  position: Position | null = CAFE_POSITION
  lastKnownPosition: Position | null = null
  fixDelayMs = 0

  async getPermission() {
    return this.permission.status
  }

  requestPermission() {
    return this.permission.request()
  }

  async getCurrentPosition() {
    if (this.fixDelayMs > 0) await delay(this.fixDelayMs)
    if (!this.position) throw new Error("Location services are disabled")
    return this.position
  }

  async getLastKnownPosition() {
    return this.lastKnownPosition
  }
}
