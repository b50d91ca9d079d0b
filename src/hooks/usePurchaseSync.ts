import { useEffect } from "react"

import { syncPurchase } from "@/lib/purchase/actions"

import { useServices } from "./useServices"

/** Picks up approvals, refunds and purchases from other devices, at launch and as they happen. */
export function usePurchaseSync() {
  const services = useServices()

  useEffect(() => {
    const runSync = () => void syncPurchase(services)
    runSync()
    return services.billing.subscribe(runSync)
  }, [services])
}
