import { useTranslation } from "react-i18next"

import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { useRecordStore } from "@/lib/records/store"
import { selectPlan, setPlanMode, setPlanOffset } from "@/lib/reminders/plans"
import { REMINDER_MODES } from "@/lib/reminders/schema"

import { IntervalChips } from "./IntervalChips"

/** Edits a person's plan. Each change is saved at once. */
export function ReminderPlanFields({ personId }: { personId: string }) {
  const { t } = useTranslation()
  const services = useServices()
  const plan = useRecordStore(records => selectPlan(records, personId))

  return (
    <>
      <IntervalChips
        offsetsMin={plan?.offsetsMin ?? []}
        onChange={(offsetMin, isSelected) =>
          setPlanOffset(services, personId, offsetMin, isSelected)
        }
      />
      {plan && plan.offsetsMin.length > 0 && (
        <SegmentedControl
          label={t("reminders.style")}
          options={REMINDER_MODES.map(value => ({ value, label: t(`reminders.modes.${value}`) }))}
          value={plan.mode}
          onChange={mode => reportFailure(setPlanMode(services, personId, mode))}
        />
      )}
    </>
  )
}
