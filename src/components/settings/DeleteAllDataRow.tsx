import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { showDialog } from "@/components/ui/overlay/showDialog"
import { showToast } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { deleteAllData } from "@/lib/settings/deleteAllData"

export function DeleteAllDataRow() {
  const { t } = useTranslation()
  const services = useServices()
  const [isDeleting, setIsDeleting] = useState(false)

  async function confirmAndDelete() {
    const isConfirmed = await showDialog({
      title: t("settings.deleteAll.title"),
      message: t("settings.deleteAll.message"),
      confirmLabel: t("settings.deleteAll.confirm"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    setIsDeleting(true)
    try {
      await deleteAllData(services)
      showToast({ message: t("settings.deleteAll.done") })
    } catch (error) {
      console.warn("Failed to delete all data", error)
      showToast({ message: t("settings.deleteAll.failed"), isError: true })
    }
    setIsDeleting(false)
  }

  return (
    <ListRow
      icon={Trash}
      hue="red"
      label={t("settings.deleteAll.label")}
      value={isDeleting ? t("settings.deleteAll.deleting") : undefined}
      disabled={isDeleting}
      onPress={() => void confirmAndDelete()}
    />
  )
}
