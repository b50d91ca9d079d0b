import Bell from "lucide-react-native/icons/bell"
import BellOff from "lucide-react-native/icons/bell-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { useServices } from "@/hooks/useServices"
import { useRecordStore } from "@/lib/records/store"

import { openNotificationSetup } from "./NotificationSetup"
import { useNotificationStatus } from "./useNotificationStatus"

/** Says why reminders will not arrive: the permission is denied, or setup was skipped. */
export function NotificationsDeniedBanner({ className }: { className?: string }) {
  const { t } = useTranslation()
  const { host } = useServices()
  const status = useNotificationStatus()
  const hasPeople = useRecordStore(records => records.people.size > 0)

  if (status === "denied") {
    return (
      <View className={className}>
        <Banner
          icon={BellOff}
          hue="orange"
          message={t("notifications.denied")}
          action={{ label: t("common.openSettings"), onPress: () => void host.openSettings() }}
        />
      </View>
    )
  }
  if (status !== "needsSetup" || !hasPeople) return null
  return (
    <View className={className}>
      <Banner
        icon={Bell}
        hue="blue"
        message={t("notifications.setup.banner")}
        action={{ label: t("notifications.setup.start"), onPress: openNotificationSetup }}
      />
    </View>
  )
}
