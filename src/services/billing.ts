import type { Unsubscribe } from "./types"

export type PurchaseStatus = {
  /** Only Google Play reports "pending". The App Store reports "none" until the approval. */
  state: "purchased" | "pending" | "none"
  /** Epoch milliseconds. Null unless `state` is "purchased". */
  purchasedAt: number | null
  receiptRef: string | null
}

export type BuyOutcome = "success" | "cancelled" | "pending" | "failed" | "unavailable"

export type RestoreOutcome = Exclude<BuyOutcome, "pending">

/** The one-time purchase in the platform's app store. */
export interface Billing {
  /** Also acknowledges a Play purchase. Rejects when the query fails, which is not a refund. */
  getStatus(): Promise<PurchaseStatus>
  /** The price as the store formats it. Rejects when the store is unavailable. */
  getPrice(): Promise<string>
  buy(): Promise<BuyOutcome>
  /** Syncs with the store. "success" does not imply a purchase: call `getStatus` afterwards. */
  restore(): Promise<RestoreOutcome>
  /** Calls `listener` when the status may have changed, such as after an approval or a refund. */
  subscribe(listener: () => void): Unsubscribe
}
