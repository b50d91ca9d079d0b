import EyeOff from "lucide-react-native/icons/eye-off"
import Watch from "lucide-react-native/icons/watch"
import { useTranslation } from "react-i18next"

import { LockRow } from "@/components/lock/LockRow"
import { useSettingsStore } from "@/lib/settings/store"

import { SettingSwitchRow } from "./SettingSwitchRow"

export function PrivacyRows() {
  const { t } = useTranslation()
  const lockEnabled = useSettingsStore(settings => settings.lockEnabled)
  return (
    <>
      <LockRow />
      <SettingSwitchRow
        name="hideOnLockScreen"
        icon={EyeOff}
        hue="purple"
        label={t("settings.hideDetails")}
      />
      {lockEnabled && (
        <SettingSwitchRow
          name="shareWithWatchWhenLocked"
          icon={Watch}
          hue="purple"
          label={t("settings.watchList")}
          description={t("settings.watchListDescription")}
        />
      )}
    </>
  )
}
