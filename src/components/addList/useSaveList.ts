import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { reportFailure, showToast } from "@/components/ui/toast/showToast"
import { useRetryAfterUpgrade } from "@/hooks/useRetryAfterUpgrade"
import { useServices } from "@/hooks/useServices"
import type { ReviewedPerson } from "@/lib/addList/reviewNameList"
import { addPeople } from "@/lib/people/addPeople"
import { deletePeople, finalizeDeletion } from "@/lib/people/deletePeople"
import { FreeLimitError } from "@/lib/purchase/freeLimit"

/** Saves the valid lines of `people` in one transaction, going through Upgrade at the free limit. */
export function useSaveList(people: ReviewedPerson[], folderIds: string[]) {
  const { t } = useTranslation()
  const services = useServices()
  const [savedIds, setSavedIds] = useState<string[] | null>(null)
  const [isSaving, setIsSaving] = useState(false)
  // State alone would let a second tap through before the next render.
  const isSaveRunning = useRef(false)
  const validPeople = people.filter(person => !person.error)
  // A pending purchase can complete after the user has saved a shorter list or left the preview.
  const openUpgrade = useRetryAfterUpgrade(() => {
    if (savedIds === null && validPeople.length > 0) void save()
  })

  async function undoSave(personIds: string[]) {
    await deletePeople(services, personIds)
    await finalizeDeletion(services)
    setSavedIds(null)
  }

  async function addValidPeople() {
    const newPeople = validPeople.map(({ name, hook }) => ({ name, hook, folderIds }))
    const personIds = (await addPeople(services, newPeople)).map(person => person.id)
    setSavedIds(personIds)
    services.haptics.play("success")
    showToast({
      message: t("addList.saved", { count: personIds.length }),
      onUndo: () => undoSave(personIds),
    })
  }

  async function save() {
    if (isSaveRunning.current) return
    isSaveRunning.current = true
    setIsSaving(true)
    await reportFailure(
      addValidPeople().catch((error: unknown) => {
        if (!(error instanceof FreeLimitError)) throw error
        openUpgrade()
      })
    )
    isSaveRunning.current = false
    setIsSaving(false)
  }

  return { save, isSaving, savedIds }
}
