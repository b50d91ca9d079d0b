import { useTranslation } from "react-i18next"

import { reportFailure, showToast } from "@/components/ui/toast/showToast"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useServices } from "@/hooks/useServices"
import {
  completeFollowUp,
  deleteFollowUp,
  reopenFollowUp,
  restoreFollowUp,
  snoozeFollowUp,
} from "@/lib/followUps/actions"
import { formatDueTime } from "@/lib/followUps/dueTimes"
import type { FollowUp } from "@/lib/records/types"

/** Each action offers Undo, reports a failure, and resolves to whether it succeeded. */
export function useFollowUpActions() {
  const { t } = useTranslation()
  const services = useServices()
  const dateFormat = useDateFormat()

  function offerUndo(message: string, previous: FollowUp) {
    showToast({ message, onUndo: () => restoreFollowUp(services, previous) })
  }

  async function complete({ id, label }: FollowUp) {
    const change = await completeFollowUp(services, id)
    if (!change) return
    services.haptics.play("success")
    offerUndo(t("followUps.doneItem", { label }), change.previous)
  }

  async function snooze({ id, label }: FollowUp) {
    const change = await snoozeFollowUp(services, id)
    if (!change) return
    services.haptics.play("tap")
    const time = formatDueTime(change.current, dateFormat)
    offerUndo(t("followUps.snoozed", { label, time }), change.previous)
  }

  async function reopen(followUp: FollowUp) {
    await reopenFollowUp(services, followUp)
    offerUndo(t("followUps.reopened", { label: followUp.label }), followUp)
  }

  async function remove(followUp: FollowUp) {
    await deleteFollowUp(services, followUp.id)
    offerUndo(t("followUps.deleted", { label: followUp.label }), followUp)
  }

  return {
    markDone: (followUp: FollowUp) => reportFailure(complete(followUp)),
    snoozeOneDay: (followUp: FollowUp) => reportFailure(snooze(followUp)),
    reopen: (followUp: FollowUp) => reportFailure(reopen(followUp)),
    deleteWithUndo: (followUp: FollowUp) => reportFailure(remove(followUp)),
  }
}
