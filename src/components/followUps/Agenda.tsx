import CalendarCheck from "lucide-react-native/icons/calendar-check"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { openCapture } from "@/components/capture/openCapture"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { useNow } from "@/hooks/useNow"
import {
  buildAgenda,
  buildDoneSection,
  selectDoneFollowUps,
  selectOpenFollowUps,
} from "@/lib/followUps/agenda"
import { useRecordStore } from "@/lib/records/store"

import { AgendaList } from "./AgendaList"
import { DoneToggle } from "./DoneToggle"
import { openNewFollowUp } from "./openNewFollowUp"

/** The content of the Follow-ups tab. The record store must be complete. */
export function Agenda() {
  const { t } = useTranslation()
  const now = useNow()
  const openFollowUps = useRecordStore(selectOpenFollowUps)
  const doneFollowUps = useRecordStore(selectDoneFollowUps)
  const people = useRecordStore(records => records.people)
  const [showsDone, setShowsDone] = useState(false)
  const items = [
    ...buildAgenda(openFollowUps, people, now),
    ...buildDoneSection(showsDone ? doneFollowUps : []),
  ]

  const doneToggle = doneFollowUps.length > 0 && (
    <DoneToggle
      doneCount={doneFollowUps.length}
      isExpanded={showsDone}
      onPress={() => setShowsDone(!showsDone)}
    />
  )

  if (items.length > 0) return <AgendaList items={items} footer={doneToggle} />
  return (
    <EmptyState
      icon={CalendarCheck}
      hue="green"
      title={t("followUps.empty.title")}
      message={t("followUps.empty.message")}
    >
      {people.size > 0 ? (
        <Button label={t("followUps.empty.action")} onPress={openNewFollowUp} />
      ) : (
        <Button label={t("capture.title")} onPress={openCapture} />
      )}
      {doneToggle}
    </EmptyState>
  )
}
