import AlarmClock from "lucide-react-native/icons/alarm-clock"
import { useTranslation } from "react-i18next"
import { Pressable, useWindowDimensions, View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useOpenPerson } from "@/hooks/useOpenPerson"
import type { DueSection } from "@/lib/followUps/agenda"
import { formatDueTime } from "@/lib/followUps/dueTimes"
import { useRecordStore } from "@/lib/records/store"
import type { FollowUp } from "@/lib/records/types"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { DoneCheckbox } from "./DoneCheckbox"
import { useFollowUpActions } from "./useFollowUpActions"

/** Below this width at the default text size, Snooze is only an icon. */
const MIN_WIDTH_FOR_LABEL = 360

type FollowUpRowProps = { followUp: FollowUp; section: DueSection; onSnooze: () => void }

export function FollowUpRow({ followUp, section, onSnooze }: FollowUpRowProps) {
  const { t } = useTranslation()
  const dateFormat = useDateFormat()
  const openPerson = useOpenPerson()
  const { markDone, snoozeOneDay } = useFollowUpActions()
  const { width, fontScale } = useWindowDimensions()
  const { label, personId } = followUp
  const name = useRecordStore(records => records.people.get(personId)?.name)
  const isOverdue = section === "overdue"
  const dueText =
    section === "today" && followUp.hasTime
      ? dateFormat.formatTime(followUp.dueAt)
      : formatDueTime(followUp, dateFormat)

  function snooze() {
    onSnooze()
    void snoozeOneDay(followUp)
  }

  return (
    <View className="flex-row items-center pl-1.5 pr-3.5">
      <DoneCheckbox
        // FlashList reuses a row for another item.
        key={followUp.id}
        label={t("followUps.doneItem", { label })}
        isOverdue={isOverdue}
        onDone={() => markDone(followUp)}
      />
      <Pressable
        role="button"
        aria-label={`${label}, ${name} · ${dueText}`}
        accessibilityHint={isOverdue ? t("followUps.sections.overdue") : undefined}
        className="flex-1 py-2.5 pl-1 pr-2 active:opacity-60"
        onPress={() => openPerson(personId)}
      >
        <Text className="font-bold">{label}</Text>
        <Text className="text-[14px] leading-[19px] text-muted-foreground">
          {name} ·{" "}
          <Text
            className={mergeClasses(
              "text-[14px] leading-[19px]",
              isOverdue ? "font-bold text-red-label" : "text-muted-foreground"
            )}
          >
            {dueText}
          </Text>
        </Text>
      </Pressable>
      {width / fontScale < MIN_WIDTH_FOR_LABEL ? (
        <IconButton
          icon={AlarmClock}
          label={t("followUps.snoozeItem", { label })}
          className="rounded-full bg-muted"
          onPress={snooze}
        />
      ) : (
        <Chip
          icon={AlarmClock}
          label={t("followUps.snooze")}
          accessibilityLabel={t("followUps.snoozeItem", { label })}
          onPress={snooze}
        />
      )}
    </View>
  )
}
