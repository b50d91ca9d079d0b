import { showDialog } from "@/components/ui/overlay/showDialog"
import {
  hideToast,
  reportFailure,
  showToast,
  UNDO_DURATION_MS,
} from "@/components/ui/toast/showToast"
import { i18n } from "@/lib/i18n"
import { deletePeople, finalizeDeletion, undoDeletion } from "@/lib/people/deletePeople"
import { usePendingDeletionStore } from "@/lib/people/pendingDeletion"
import type { Person } from "@/lib/records/types"
import type { Services } from "@/services"

/** Asks, deletes and offers Undo. Resolves to whether `people` were deleted. */
export async function confirmAndDeletePeople(
  services: Services,
  people: Person[],
  onConfirmed?: () => void
) {
  const textValues = { count: people.length, name: people[0]?.name ?? "" }
  const isConfirmed = await showDialog({
    title: i18n.t("people.delete.title", textValues),
    message: i18n.t("people.delete.message"),
    confirmLabel: i18n.t("common.delete"),
    isDestructive: true,
  })
  if (!isConfirmed) return false
  onConfirmed?.()
  const personIds = people.map(person => person.id)
  if (!(await reportFailure(deletePeople(services, personIds)))) return false

  showToast({
    message: i18n.t("people.delete.done", textValues),
    onUndo: () => undoDeletion(services),
  })
  expireUndoOffer(services)
  return true
}

/** Finalises the deletion when the toast expires, and hides the toast if it is finalised sooner. */
function expireUndoOffer(services: Services) {
  const timer = setTimeout(() => {
    unsubscribe()
    void finalizeDeletion(services)
  }, UNDO_DURATION_MS)
  const unsubscribe = usePendingDeletionStore.subscribe(() => {
    unsubscribe()
    clearTimeout(timer)
    hideToast()
  })
}
