import AlarmClock from "lucide-react-native/icons/alarm-clock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { Chip } from "@/components/ui/Chip"
import { DateTimeField } from "@/components/ui/DateTimeField"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useServices"
import {
  getDefaultDueAt,
  moveToDay,
  normalizeDueTime,
  suggestDueAt,
  type DueTime,
} from "@/lib/followUps/dueTimes"
import { useNotificationPermissionStore } from "@/lib/reminders/permission"
import { countCalendarDays } from "@/lib/time/dateFormat"

const DATE_SHORTCUTS = [
  { labelKey: "dates.today", dayCount: 0 },
  { labelKey: "dates.tomorrow", dayCount: 1 },
  { labelKey: "followUps.nextWeek", dayCount: 7 },
] as const

type DueTimeFieldsProps = { value: DueTime; onChange: (value: DueTime) => void }

export function DueTimeFields({ value: { dueAt, hasTime }, onChange }: DueTimeFieldsProps) {
  const { t } = useTranslation()
  const { notifier, clock } = useServices()
  const { formatTime } = useDateFormat()
  const now = useNow()
  const mayArriveLate = useNotificationPermissionStore(
    state => state.status === "granted" && !state.canScheduleExactly
  )
  const setDueAt = (nextDueAt: number) => onChange(normalizeDueTime({ dueAt: nextDueAt, hasTime }))

  function toggleTime() {
    const nextDueAt = hasTime ? getDefaultDueAt(dueAt) : suggestDueAt(dueAt, clock.getNow())
    onChange({ dueAt: nextDueAt, hasTime: !hasTime })
  }

  return (
    <View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {DATE_SHORTCUTS.map(({ labelKey, dayCount }) => (
          <Chip
            key={labelKey}
            label={t(labelKey)}
            isSelected={countCalendarDays(now, dueAt) === dayCount}
            onPress={() => setDueAt(moveToDay(dueAt, clock.getNow(), dayCount))}
          />
        ))}
      </View>
      <View className="-mx-2.5">
        <ListSection>
          <ListRow label={t("followUps.date")}>
            <DateTimeField
              mode="date"
              label={t("followUps.date")}
              value={dueAt}
              onChange={setDueAt}
            />
          </ListRow>
          <ListRow
            role="switch"
            label={t("followUps.setTime")}
            description={
              hasTime ? undefined : t("followUps.defaultTime", { time: formatTime(dueAt) })
            }
            isChecked={hasTime}
            onPress={toggleTime}
          />
          {hasTime && (
            <ListRow label={t("followUps.time")}>
              <DateTimeField
                mode="time"
                label={t("followUps.time")}
                value={dueAt}
                onChange={setDueAt}
              />
            </ListRow>
          )}
        </ListSection>
      </View>
      {mayArriveLate && (
        <Banner
          icon={AlarmClock}
          hue="orange"
          message={t("notifications.inexact")}
          action={{
            label: t("notifications.allowExact"),
            onPress: () => void notifier.openExactAlarmSettings(),
          }}
        />
      )}
    </View>
  )
}
