import type { Billing } from "@/services/billing"

import BillingModule from "../../modules/billing"

export function createBilling(): Billing {
  return {
    getStatus: () => BillingModule.getStatus(),
    getPrice: () => BillingModule.getPrice(),
    buy: () => BillingModule.buy(),
    restore: () => BillingModule.restore(),
    subscribe(listener) {
      const subscription = BillingModule.addListener("onStatusChange", listener)
      return () => subscription.remove()
    },
  }
}
