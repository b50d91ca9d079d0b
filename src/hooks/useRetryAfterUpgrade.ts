import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useRef } from "react"

import { useEntitlementStore } from "@/lib/purchase/entitlement"

/** Returns a function that opens Upgrade. Once the purchase completes, `retry` is called once. */
export function useRetryAfterUpgrade(retry: () => void) {
  const navigation = useNavigation()
  const unlimited = useEntitlementStore(entitlement => entitlement.unlimited)
  const isRetryPending = useRef(false)
  const runRetry = useEffectEvent(retry)

  useEffect(() => {
    if (!unlimited || !isRetryPending.current) return
    isRetryPending.current = false
    runRetry()
  }, [unlimited])

  return () => {
    isRetryPending.current = true
    navigation.navigate("Upgrade")
  }
}
