import Bell from "lucide-react-native/icons/bell"
import Brain from "lucide-react-native/icons/brain"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { ListRow } from "@/components/ui/ListRow"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { showMenu } from "@/components/ui/overlay/showMenu"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { Text } from "@/components/ui/Text"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { setOffsetSelected } from "@/lib/reminders/intervals"
import { REMINDER_MODES } from "@/lib/reminders/schema"
import { updateSettings, useSettingsStore } from "@/lib/settings/store"

import { IntervalChips } from "./IntervalChips"
import { NotificationsDeniedBanner } from "./NotificationsDeniedBanner"

export function ReminderSettingsRows() {
  const { t } = useTranslation()
  const services = useServices()
  const count = useSettingsStore(settings => settings.defaultOffsetsMin.length)
  const defaultMode = useSettingsStore(settings => settings.defaultMode)

  function chooseMode() {
    showMenu({
      title: t("reminders.style"),
      items: REMINDER_MODES.map(mode => ({
        label: t(`reminders.modes.${mode}`),
        description: t(`reminders.modeHints.${mode}`),
        isChecked: mode === defaultMode,
        onPress: () => reportFailure(updateSettings(services, { defaultMode: mode })),
      })),
    })
  }

  return (
    <>
      <ListRow
        icon={Bell}
        label={t("reminders.defaults")}
        value={count > 0 ? t("reminders.intervalCount", { count }) : t("reminders.off")}
        onPress={() => openOverlay(<DefaultRemindersSheet />, { exclusiveKey: "defaultReminders" })}
      />
      <ListRow
        icon={Brain}
        label={t("reminders.style")}
        value={t(`reminders.modes.${defaultMode}`)}
        onPress={chooseMode}
      />
    </>
  )
}

function DefaultRemindersSheet() {
  const { t } = useTranslation()
  const services = useServices()
  const { close } = useOverlay()
  const offsetsMin = useSettingsStore(settings => settings.defaultOffsetsMin)

  return (
    <Sheet
      title={t("reminders.defaults")}
      footer={<Button variant="raised" label={t("common.done")} onPress={close} />}
    >
      <Text variant="secondary" className="px-1">
        {t("reminders.defaultsHint")}
      </Text>
      <NotificationsDeniedBanner />
      <IntervalChips
        offsetsMin={offsetsMin}
        onChange={(offsetMin, isSelected) =>
          updateSettings(services, {
            defaultOffsetsMin: setOffsetSelected(offsetsMin, offsetMin, isSelected),
          })
        }
      />
    </Sheet>
  )
}
