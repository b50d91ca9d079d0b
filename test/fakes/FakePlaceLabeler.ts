import { delay } from "es-toolkit/promise"

import type { Position } from "@/services/locationProvider"
import type { PlaceLabel, PlaceLabeler } from "@/services/placeLabeler"

export class FakePlaceLabeler implements PlaceLabeler {
  result: PlaceLabel | null = { label: "Café Lark", locality: "Lisbon", country: "Portugal" }
  delayMs = 0
  shouldFail = false
  readonly requests: Position[] = []

  async getLabel(position: Position) {
    this.requests.push(position)
    if (this.delayMs > 0) await delay(this.delayMs)
    if (this.shouldFail) throw new Error("The geocoder is unreachable")
    return this.result
  }
}
