import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { ScreenFooter } from "@/components/ui/ScreenFooter"
import { usePendingPurchaseStore, type PurchaseOutcome } from "@/lib/purchase/actions"

import { OutcomeBanner } from "./OutcomeBanner"
import { usePrice } from "./usePrice"
import { usePurchaseRequest } from "./usePurchaseRequest"

export function UpgradeActions() {
  const { t } = useTranslation()
  const { price, reloadPrice } = usePrice()
  const isPending = usePendingPurchaseStore(state => state.isPending)
  const [lastOutcome, setLastOutcome] = useState<PurchaseOutcome | null>(null)
  const { activeRequest, startRequest } = usePurchaseRequest(setLastOutcome)

  function getShownOutcome() {
    if (activeRequest || lastOutcome === "success") return null
    if (lastOutcome) return lastOutcome
    if (isPending) return "pending"
    return price.status === "unavailable" ? "unavailable" : null
  }

  function retryPrice() {
    setLastOutcome(null)
    reloadPrice()
  }

  const shownOutcome = getShownOutcome()
  return (
    <ScreenFooter className="gap-2 pb-2">
      {shownOutcome && <OutcomeBanner outcome={shownOutcome} />}
      {price.status === "unavailable" ? (
        <Button variant="raised" label={t("common.retry")} onPress={retryPrice} />
      ) : (
        // Enabled while a purchase is pending, because the App Store never reports a declined one.
        <Button
          variant="raised"
          label={
            price.status === "loaded"
              ? t("purchase.buyForPrice", { price: price.text })
              : t("purchase.buy")
          }
          isLoading={price.status === "loading" || activeRequest === "buy"}
          disabled={activeRequest === "restore"}
          onPress={() => void startRequest("buy")}
        />
      )}
      <Button
        variant="plain"
        isCompact
        label={t("purchase.restore")}
        isLoading={activeRequest === "restore"}
        disabled={activeRequest === "buy"}
        onPress={() => void startRequest("restore")}
      />
    </ScreenFooter>
  )
}
