import dayjs from "dayjs"
import { useEffect, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { DateFormatContext } from "@/hooks/useDateFormat"
import { NowContext } from "@/hooks/useNow"
import { useServices } from "@/hooks/useServices"
import { useRecordStore } from "@/lib/records/store"
import { createDateFormat } from "@/lib/time/dateFormat"

export function TimeProvider({ children }: { children: ReactNode }) {
  const { clock, appState } = useServices()
  const [now, setNow] = useState(() => clock.getNow())

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow())
    const unsubscribers = [clock, appState, useRecordStore].map(source =>
      source.subscribe(updateNow)
    )
    return () => unsubscribers.forEach(unsubscribe => unsubscribe())
  }, [clock, appState])

  return (
    <NowContext value={now}>
      <DateFormatProvider startOfDay={+dayjs(now).startOf("day")}>{children}</DateFormatProvider>
    </NowContext>
  )
}

/** Depends on the day, not the time, so that list rows do not render again on every tick. */
function DateFormatProvider({ startOfDay, children }: { startOfDay: number; children: ReactNode }) {
  const { t, i18n } = useTranslation()
  const { host } = useServices()
  const dateFormat = createDateFormat({
    t,
    language: i18n.language,
    now: startOfDay,
    uses24HourClock: host.uses24HourClock(),
  })
  return <DateFormatContext value={dateFormat}>{children}</DateFormatContext>
}
