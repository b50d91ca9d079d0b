import pLimit from "p-limit"
import { create } from "zustand"

import type { Services } from "@/services"
import type { BuyOutcome, PurchaseStatus } from "@/services/billing"

import { saveEntitlement } from "./entitlement"

/** "notFound" is a restore that reached the store, whose account has no purchase. */
export type PurchaseOutcome = BuyOutcome | "notFound" | "restoreFailed"

/** Whether the last status query found a purchase that awaits payment or approval. */
export const usePendingPurchaseStore = create(() => ({ isPending: false }))

/** One query at a time, so that an older response cannot overwrite a newer one. */
const enqueue = pLimit(1)

/** Null when the store cannot be queried, which is normal offline. */
function queryStatus({ billing }: Services) {
  return billing.getStatus().catch(() => null)
}

function applyStatus(services: Services, { state, purchasedAt, receiptRef }: PurchaseStatus) {
  usePendingPurchaseStore.setState({ isPending: state === "pending" })
  return saveEntitlement(services, { unlimited: state === "purchased", purchasedAt, receiptRef })
}

/** Copies the store's status to the entitlement. A failed query changes nothing and returns null. */
export function syncPurchase(services: Services) {
  return enqueue(async () => {
    const status = await queryStatus(services)
    if (status) await applyStatus(services, status)
    return status
  })
}

/** The store has verified the purchase, so the status query only adds its receipt. */
function grantPurchase(services: Services) {
  return enqueue(async () => {
    const status = await queryStatus(services)
    if (status?.state === "purchased") return applyStatus(services, status)
    const purchasedAt = services.clock.getNow()
    return applyStatus(services, { state: "purchased", purchasedAt, receiptRef: null })
  })
}

function handleBillingError(error: unknown) {
  console.warn("The billing call failed", error)
  return "failed" as const
}

export async function buyUnlimited(services: Services): Promise<PurchaseOutcome> {
  const outcome = await services.billing.buy().catch(handleBillingError)
  if (outcome === "success") await grantPurchase(services)
  if (outcome === "pending") await syncPurchase(services)
  return outcome
}

export async function restorePurchase(services: Services): Promise<PurchaseOutcome> {
  const outcome = await services.billing.restore().catch(handleBillingError)
  if (outcome === "failed") return "restoreFailed"
  if (outcome !== "success") return outcome
  const status = await syncPurchase(services)
  if (!status) return "unavailable"
  return ({ purchased: "success", pending: "pending", none: "notFound" } as const)[status.state]
}
