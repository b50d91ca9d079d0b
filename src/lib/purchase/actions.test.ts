import type { PurchaseStatus } from "@/services/billing"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { seedPurchase } from "@test/support/seed"

import { buyUnlimited, restorePurchase, syncPurchase } from "./actions"
import { useEntitlementStore } from "./entitlement"

const NO_PURCHASE: PurchaseStatus = { state: "none", purchasedAt: null, receiptRef: null }

let services: TestServices

beforeEach(async () => {
  services = await createTestServices()
  jest.spyOn(console, "warn").mockImplementation(() => {})
})

afterEach(() => jest.restoreAllMocks())

function isUnlimited() {
  return useEntitlementStore.getState().unlimited
}

test("a purchase stores the store's receipt", async () => {
  await buyUnlimited(services)
  expect(useEntitlementStore.getState().receiptRef).toBe("fake-receipt")
})

test("a purchase unlocks when the status query after it fails", async () => {
  jest.spyOn(services.billing, "getStatus").mockRejectedValue(new Error("Offline"))
  await buyUnlimited(services)
  expect(isUnlimited()).toBe(true)
})

test("a purchase unlocks on a full disk", async () => {
  services.keyValueStore.isFull = true
  await buyUnlimited(services)
  expect(isUnlimited()).toBe(true)
})

test("a slow query from before a purchase does not revoke it", async () => {
  jest
    .spyOn(services.billing, "getStatus")
    .mockReturnValueOnce(new Promise(resolve => setTimeout(() => resolve(NO_PURCHASE), 10)))
  await Promise.all([syncPurchase(services), buyUnlimited(services)])
  expect(isUnlimited()).toBe(true)
})

test("a rejected buy call is a failed purchase", async () => {
  jest.spyOn(services.billing, "buy").mockRejectedValue(new Error("No activity"))
  expect(await buyUnlimited(services)).toBe("failed")
})

test("a failed query revokes nothing", async () => {
  await seedPurchase(services)
  services.billing.isAvailable = false
  await syncPurchase(services)
  expect(isUnlimited()).toBe(true)
})

test.each([
  [{ state: "purchased" }, "success"],
  [{ state: "pending" }, "pending"],
  [{ state: "none" }, "notFound"],
  [{ restoreOutcome: "cancelled" }, "cancelled"],
  [{ restoreOutcome: "failed" }, "restoreFailed"],
  [{ isAvailable: false }, "unavailable"],
])("a restore from the store %j has the outcome %s", async (billingFields, expectedOutcome) => {
  Object.assign(services.billing, billingFields)
  expect(await restorePurchase(services)).toBe(expectedOutcome)
  expect(isUnlimited()).toBe(expectedOutcome === "success")
})
