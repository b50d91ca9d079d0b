import type { Billing, BuyOutcome, PurchaseStatus, RestoreOutcome } from "@/services/billing"

import { Emitter } from "./Emitter"

const PURCHASED_AT = Date.UTC(2027, 0, 4, 12)

export class FakeBilling implements Billing {
  /** What the store knows. While it is null `getStatus` rejects, which revokes nothing. */
  state: PurchaseStatus["state"] | null = null
  buyOutcome: BuyOutcome = "success"
  restoreOutcome: RestoreOutcome = "success"
  isAvailable = true
  /** False imitates the App Store, whose status is "none" while a purchase awaits approval. */
  reportsPendingStatus = true
  price = "€4.99"
  private readonly changes = new Emitter()

  async getStatus(): Promise<PurchaseStatus> {
    if (!this.isAvailable || this.state === null) throw new Error("The status query failed")
    if (this.state === "purchased") {
      return { state: "purchased", purchasedAt: PURCHASED_AT, receiptRef: "fake-receipt" }
    }
    const state = this.reportsPendingStatus ? this.state : "none"
    return { state, purchasedAt: null, receiptRef: null }
  }

  async getPrice() {
    if (!this.isAvailable) throw new Error("The product query failed")
    return this.price
  }

  async buy() {
    if (!this.isAvailable) return "unavailable"
    if (this.buyOutcome === "success") this.state = "purchased"
    if (this.buyOutcome === "pending") this.state = "pending"
    return this.buyOutcome
  }

  async restore() {
    if (!this.isAvailable) return "unavailable"
    if (this.restoreOutcome === "success") this.state ??= "none"
    return this.restoreOutcome
  }

  subscribe(listener: () => void) {
    return this.changes.subscribe(listener)
  }

  /** A change outside the app: "purchased" is an approval, and "none" a refund. */
  setState(state: PurchaseStatus["state"]) {
    this.state = state
    this.changes.emit()
  }
}
