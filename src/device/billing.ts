import type { Billing } from "@/services/billing"

export function createBilling(): Billing {
  throw new Error("Not implemented")
}
