import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { showDialog } from "@/components/ui/overlay/showDialog"
import { reportFailure, showToast } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { setLockEnabled } from "@/lib/lock/actions"
import { useLockStore } from "@/lib/lock/store"
import { useSettingsStore } from "@/lib/settings/store"

export function LockRow() {
  const { t } = useTranslation()
  const services = useServices()
  const lockEnabled = useSettingsStore(settings => settings.lockEnabled)
  const isPasscodeMissing = useLockStore(state => state.lastResult === "noPasscode")

  async function toggleLock() {
    const result = await setLockEnabled(services, !lockEnabled)
    if (result === "failed") showToast({ message: t("lock.notChanged"), isError: true })
    if (result !== "noPasscode") return
    await showDialog({
      title: t("lock.passcodeRequired.title"),
      message: t("lock.passcodeRequired.message"),
      confirmLabel: t("common.ok"),
      cancelLabel: null,
    })
  }

  return (
    <ListRow
      role="switch"
      icon={Lock}
      hue="purple"
      label={t("lock.setting")}
      description={isPasscodeMissing ? t("lock.paused") : undefined}
      isChecked={lockEnabled}
      onPress={() => void reportFailure(toggleLock())}
    />
  )
}
