import Bell from "lucide-react-native/icons/bell"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { formatInterval, sortOffsets } from "@/lib/reminders/intervals"

import { ReminderPlanSheet } from "./ReminderPlanSheet"
import { useReminderPlan } from "./useReminderPlan"

const MAX_LISTED_COUNT = 3

export function PersonReminderRow({ personId }: { personId: string }) {
  const { t } = useTranslation()
  const { plan, nextTime } = useReminderPlan(personId)

  function describePlan() {
    if (!plan) return t("reminders.off")
    if (nextTime === null) return t("reminders.finished")
    const offsetsMin = sortOffsets(plan.offsetsMin)
    return offsetsMin.length > MAX_LISTED_COUNT
      ? t("reminders.intervalCount", { count: offsetsMin.length })
      : offsetsMin.map(offsetMin => formatInterval(t, offsetMin)).join(", ")
  }

  return (
    <ListRow
      icon={Bell}
      label={t("reminders.title")}
      value={describePlan()}
      onPress={() =>
        openOverlay(<ReminderPlanSheet personId={personId} />, { exclusiveKey: "reminderPlan" })
      }
    />
  )
}
