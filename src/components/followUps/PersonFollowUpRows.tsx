import CalendarCheck from "lucide-react-native/icons/calendar-check"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useNow } from "@/hooks/useNow"
import { selectOpenFollowUps } from "@/lib/followUps/agenda"
import { formatDueTime, isOverdue } from "@/lib/followUps/dueTimes"
import { useRecordStore } from "@/lib/records/store"

import { openFollowUpSheet } from "./FollowUpSheet"

export function PersonFollowUpRows({ personId }: { personId: string }) {
  const { t } = useTranslation()
  const now = useNow()
  const dateFormat = useDateFormat()
  const followUps = useRecordStore(selectOpenFollowUps).filter(
    followUp => followUp.personId === personId
  )

  return (
    <>
      {followUps.map(followUp => {
        const time = formatDueTime(followUp, dateFormat)
        const isPastDue = isOverdue(followUp, now)
        return (
          <ListRow
            key={followUp.id}
            icon={CalendarCheck}
            hue={isPastDue ? "red" : "green"}
            label={followUp.label}
            value={isPastDue ? t("followUps.overdueSince", { time }) : time}
            onPress={() => openFollowUpSheet({ personId, followUp })}
          />
        )
      })}
      <ListRow
        icon={CalendarPlus}
        hue="green"
        label={t(followUps.length > 0 ? "followUps.another" : "followUps.rowLabel")}
        value={t("common.add")}
        onPress={() => openFollowUpSheet({ personId })}
      />
    </>
  )
}
