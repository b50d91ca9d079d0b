import BellRing from "lucide-react-native/icons/bell-ring"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { Text } from "@/components/ui/Text"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { completeNotificationSetup } from "@/lib/reminders/permission"

/** Explains notifications and takes the privacy choice. Either button leads to the system prompt. */
export function NotificationSetup({ onComplete }: { onComplete?: () => void }) {
  const { t } = useTranslation()
  const services = useServices()

  async function choosePrivacy(hideOnLockScreen: boolean) {
    if (await reportFailure(completeNotificationSetup(services, hideOnLockScreen))) onComplete?.()
  }

  return (
    <View className="gap-2.5 rounded-card bg-background p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={BellRing} hue="blue" />
        <Text role="heading" variant="name" className="flex-1">
          {t("notifications.setup.title")}
        </Text>
      </View>
      <Text variant="secondary">{t("notifications.setup.message")}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          icon={Eye}
          className="max-w-full grow"
          label={t("notifications.setup.showCues")}
          onPress={() => choosePrivacy(false)}
        />
        <Button
          isCompact
          hue="purple"
          icon={EyeOff}
          className="max-w-full grow"
          label={t("notifications.setup.keepPrivate")}
          onPress={() => choosePrivacy(true)}
        />
      </View>
    </View>
  )
}

export function openNotificationSetup() {
  openOverlay(<NotificationSetupSheet />, { exclusiveKey: "notificationSetup" })
}

function NotificationSetupSheet() {
  const { t } = useTranslation()
  const { close } = useOverlay()
  return (
    <Sheet
      title={t("notifications.setup.title")}
      isTitleHidden
      footer={<Button variant="plain" isCompact label={t("common.notNow")} onPress={close} />}
    >
      <NotificationSetup onComplete={close} />
    </Sheet>
  )
}
