import { useTranslation } from "react-i18next"

import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useDueCount } from "@/hooks/useDueCount"
import { useNow } from "@/hooks/useNow"
import { findNextDueAt } from "@/lib/quiz/progress"
import { useRecordStore } from "@/lib/records/store"

/** When the next card is due. Empty while one already is. */
export function NextDueTime() {
  const { t } = useTranslation()
  const { formatMidSentenceDayAndTime } = useDateFormat()
  const now = useNow()
  const dueCount = useDueCount()
  const nextDueAt = useRecordStore(records => findNextDueAt(records, now))
  if (dueCount > 0 || nextDueAt === null) return null
  return (
    <Text className="text-center text-muted-foreground">
      {t("quiz.nothingDue.nextDue", { time: formatMidSentenceDayAndTime(nextDueAt) })}
    </Text>
  )
}
