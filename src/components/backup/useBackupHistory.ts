import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { useDateFormat } from "@/hooks/useDateFormat"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useServices"
import { loadBackupHistory, useBackupHistoryStore } from "@/lib/backup/backupHistory"
import { countCalendarDays } from "@/lib/time/dateFormat"

const MAX_RELATIVE_DAY_COUNT = 30

/** Null until it is loaded. */
export function useBackupHistory() {
  const services = useServices()
  const history = useBackupHistoryStore(state => state.history)
  useEffect(() => {
    if (!history) loadBackupHistory(services).catch(console.warn)
  }, [history, services])
  return history
}

/** "Never", "Today", "3 days ago" or the date. */
export function useLastBackupLabel() {
  const { t } = useTranslation()
  const { formatDay } = useDateFormat()
  const now = useNow()
  const history = useBackupHistory()
  if (!history) return undefined
  if (history.lastBackupAt === null) return t("backup.never")
  const dayCount = countCalendarDays(history.lastBackupAt, now)
  return dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT
    ? t("backup.daysAgo", { count: dayCount })
    : formatDay(history.lastBackupAt)
}
