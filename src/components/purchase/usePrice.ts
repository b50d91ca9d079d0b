import { useEffect, useState } from "react"

import { useServices } from "@/hooks/useServices"

type PriceState = { status: "loading" | "unavailable" } | { status: "loaded"; text: string }

/** The store's localised price. `reloadPrice` queries it again. */
export function usePrice() {
  const { billing } = useServices()
  const [price, setPrice] = useState<PriceState>({ status: "loading" })

  useEffect(() => {
    if (price.status !== "loading") return
    billing.getPrice().then(
      text => setPrice({ status: "loaded", text }),
      () => setPrice({ status: "unavailable" })
    )
  }, [billing, price.status])

  return { price, reloadPrice: () => setPrice({ status: "loading" }) }
}
