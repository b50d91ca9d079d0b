import Contact from "lucide-react-native/icons/contact"
import UserCheck from "lucide-react-native/icons/user-check"
import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { ActionTile } from "@/components/person/ActionTile"
import { showDialog } from "@/components/ui/overlay/showDialog"
import { showToast } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { saveToContacts } from "@/lib/contacts/saveToContacts"
import type { Person } from "@/lib/records/types"

export function SaveToContactsTile({ person }: { person: Person }) {
  const { t } = useTranslation()
  const services = useServices()
  const isSaving = useRef(false)
  const { name, contactSaved } = person

  function confirmDuplicate() {
    return showDialog({
      title: t("contacts.duplicate.title", { name }),
      message: t("contacts.duplicate.message"),
      confirmLabel: t("contacts.duplicate.confirm"),
    })
  }

  async function explainDenial() {
    const shouldOpenSettings = await showDialog({
      title: t("contacts.denied.title"),
      message: t("contacts.denied.message", { name }),
      confirmLabel: t("common.openSettings"),
      cancelLabel: t("common.notNow"),
    })
    if (shouldOpenSettings) await services.host.openSettings()
  }

  async function saveContact() {
    if (contactSaved && !(await confirmDuplicate())) return
    if ((await saveToContacts(services, person)) === "denied") return explainDenial()
    services.haptics.play("success")
    showToast({ message: t("contacts.saved", { name }) })
  }

  async function handlePress() {
    if (isSaving.current) return
    isSaving.current = true
    await saveContact().catch((error: unknown) => {
      console.warn("Failed to save the contact", error)
      showToast({ message: t("contacts.failed"), isError: true })
    })
    isSaving.current = false
  }

  return (
    <ActionTile
      icon={contactSaved ? UserCheck : Contact}
      label={t(contactSaved ? "contacts.savedTile" : "contacts.tile")}
      accessibilityLabel={t(contactSaved ? "contacts.saveAgain" : "contacts.save")}
      onPress={handlePress}
    />
  )
}
