import { openPersonPicker } from "@/components/people/PersonPickerSheet"
import { i18n } from "@/lib/i18n"

import { openFollowUpSheet } from "./FollowUpSheet"

/** Asks for the person, and then opens the form. */
export function openNewFollowUp() {
  openPersonPicker({
    title: i18n.t("followUps.choosePerson"),
    onChoose: personId => openFollowUpSheet({ personId }),
  })
}
