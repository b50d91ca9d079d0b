import { useRef, useState } from "react"

import { useServices } from "@/hooks/useServices"
import { buyUnlimited, restorePurchase, type PurchaseOutcome } from "@/lib/purchase/actions"

const REQUESTS = { buy: buyUnlimited, restore: restorePurchase }

type RequestType = keyof typeof REQUESTS

/** Runs one store request at a time, and passes its outcome to `onOutcome`. */
export function usePurchaseRequest(onOutcome: (outcome: PurchaseOutcome) => void) {
  const services = useServices()
  const [activeRequest, setActiveRequest] = useState<RequestType | null>(null)
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false)

  async function startRequest(type: RequestType) {
    if (isRunning.current) return
    isRunning.current = true
    setActiveRequest(type)
    const outcome = await REQUESTS[type](services)
    isRunning.current = false
    setActiveRequest(null)
    if (outcome === "success") services.haptics.play("success")
    onOutcome(outcome)
  }

  return { activeRequest, startRequest }
}
