import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { UpgradeActions } from "@/components/purchase/UpgradeActions"
import { UpgradeOffer } from "@/components/purchase/UpgradeOffer"
import { UpgradeSuccess } from "@/components/purchase/UpgradeSuccess"
import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"
import { useEntitlementStore } from "@/lib/purchase/entitlement"
import type { ScreenProps } from "@/navigation/routes"

export function UpgradeScreen({ navigation }: ScreenProps<"Upgrade">) {
  const { t } = useTranslation()
  const unlimited = useEntitlementStore(entitlement => entitlement.unlimited)

  // Save in Capture leads here with the keyboard open, where it would cover Buy.
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Screen>
      <StackHeader title={t("purchase.title")} />
      {unlimited ? (
        <UpgradeSuccess onContinue={() => navigation.goBack()} />
      ) : (
        <>
          <UpgradeOffer />
          <UpgradeActions />
        </>
      )}
    </Screen>
  )
}
