import type { Billing } from "@/services/billing"

import nativeModule from "../../modules/billing"

export function createBilling(): Billing {
  return {
    getStatus: () => nativeModule.getStatus(),
    getPrice: () => nativeModule.getPrice(),
    buy: () => nativeModule.buy(),
    restore: () => nativeModule.restore(),
    subscribe(listener) {
      const subscription = nativeModule.addListener("onStatusChange", listener)
      return () => subscription.remove()
    },
  }
}
