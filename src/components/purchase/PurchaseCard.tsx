import { useNavigation } from "@react-navigation/native"
import BadgeCheck from "lucide-react-native/icons/badge-check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { usePendingPurchaseStore } from "@/lib/purchase/actions"
import { useEntitlementStore } from "@/lib/purchase/entitlement"
import { FREE_PERSON_LIMIT } from "@/lib/purchase/freeLimit"
import { useRecordStore } from "@/lib/records/store"

const CARD_CLASSES = "min-h-[68px] flex-row items-center gap-3 px-3.5 py-3"

/** The purchase status at the top of Settings. */
export function PurchaseCard() {
  const unlimited = useEntitlementStore(entitlement => entitlement.unlimited)
  return unlimited ? <UnlimitedCard /> : <FreeCard />
}

function UnlimitedCard() {
  const { t } = useTranslation()
  return (
    <Card className={`${CARD_CLASSES} bg-green-surface`}>
      <View className="flex-1">
        <Text variant="name">{t("purchase.status.unlimited")}</Text>
        <Text variant="secondary" className="text-green-label">
          {t("purchase.status.thanks")}
        </Text>
      </View>
      <Icon icon={BadgeCheck} color="green-label" size={28} />
    </Card>
  )
}

function FreeCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useRecordStore(state => state.people.size)
  const isPending = usePendingPurchaseStore(state => state.isPending)
  // A restored backup, the watch or a refund can leave more people than the limit.
  const titleKey = count > FREE_PERSON_LIMIT ? "purchase.status.overLimit" : "purchase.status.free"

  return (
    <Card className={`${CARD_CLASSES} flex-wrap bg-blue-surface`}>
      <View className="grow basis-36">
        <Text variant="name">{t(titleKey, { usedCount: count, limit: FREE_PERSON_LIMIT })}</Text>
        <Text variant="secondary" className="text-blue-label">
          {t(isPending ? "purchase.status.pending" : "purchase.status.payOnce")}
        </Text>
      </View>
      <Button
        variant="raised"
        isCompact
        label={t("purchase.status.unlock")}
        onPress={() => navigation.navigate("Upgrade")}
      />
    </Card>
  )
}
