import BellRing from "lucide-react-native/icons/bell-ring"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { Text } from "@/components/ui/Text"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useServices } from "@/hooks/useServices"
import { restartPlan } from "@/lib/reminders/plans"
import { useSettingsStore } from "@/lib/settings/store"

import { NotificationsDeniedBanner } from "./NotificationsDeniedBanner"
import { ReminderPlanFields } from "./ReminderPlanFields"
import { useReminderPlan } from "./useReminderPlan"

export function ReminderPlanSheet({ personId }: { personId: string }) {
  const { t } = useTranslation()
  const services = useServices()
  const { close } = useOverlay()
  const { formatMidSentenceDayAndTime } = useDateFormat()
  const { plan, nextTime } = useReminderPlan(personId)
  const isPrivate = useSettingsStore(settings => settings.hideOnLockScreen)

  return (
    <Sheet
      title={t("reminders.title")}
      footer={<Button variant="raised" label={t("common.done")} onPress={close} />}
    >
      <NotificationsDeniedBanner />
      <ReminderPlanFields personId={personId} />
      <Text variant="caption" className="px-1">
        {!plan && t("reminders.noneChosen")}
        {plan && t(isPrivate ? "reminders.privateHint" : `reminders.modeHints.${plan.mode}`)}
      </Text>
      {plan && (
        <View className="gap-2.5 rounded-card bg-background p-3.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon={BellRing} hue="blue" />
            <View className="flex-1">
              <Text variant="label">
                {nextTime === null
                  ? t("reminders.noneLeft")
                  : t("reminders.next", { time: formatMidSentenceDayAndTime(nextTime) })}
              </Text>
              <Text variant="caption">
                {t("reminders.countedFrom", { time: formatMidSentenceDayAndTime(plan.startedAt) })}
              </Text>
            </View>
          </View>
          <Button
            isCompact
            icon={RotateCcw}
            label={t("reminders.restart")}
            onPress={() => reportFailure(restartPlan(services, personId))}
          />
        </View>
      )}
    </Sheet>
  )
}
