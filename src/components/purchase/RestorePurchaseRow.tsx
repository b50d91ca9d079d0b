import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { showToast } from "@/components/ui/toast/showToast"

import { usePurchaseRequest } from "./usePurchaseRequest"

export function RestorePurchaseRow() {
  const { t } = useTranslation()
  const { activeRequest, startRequest } = usePurchaseRequest(outcome => {
    if (outcome === "cancelled") return
    if (outcome === "success") return showToast({ message: t("purchase.restored") })
    showToast({ message: t(`purchase.outcomes.${outcome}`), isError: true })
  })

  return (
    <ListRow
      icon={RotateCcw}
      label={t("purchase.restore")}
      value={activeRequest ? t("purchase.restoring") : undefined}
      disabled={!!activeRequest}
      onPress={() => void startRequest("restore")}
    />
  )
}
