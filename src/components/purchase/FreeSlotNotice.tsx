import Info from "lucide-react-native/icons/info"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import { useEntitlementStore } from "@/lib/purchase/entitlement"
import { countRemainingSlots, FREE_PERSON_LIMIT } from "@/lib/purchase/freeLimit"
import { useRecordStore } from "@/lib/records/store"

/** Tells Capture's user that this person takes the last free slot, or that none is left. */
export function FreeSlotNotice() {
  const { t } = useTranslation()
  const unlimited = useEntitlementStore(entitlement => entitlement.unlimited)
  const remainingCount = useRecordStore(state => countRemainingSlots(state.people.size, unlimited))

  if (remainingCount > 1) return null
  const key = remainingCount === 1 ? "purchase.lastFreeSlot" : "purchase.noFreeSlot"
  return <Banner icon={Info} hue="blue" message={t(key, { limit: FREE_PERSON_LIMIT })} />
}
