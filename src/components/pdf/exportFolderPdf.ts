import LayoutGrid from "lucide-react-native/icons/layout-grid"
import List from "lucide-react-native/icons/list"

import { showMenu } from "@/components/ui/overlay/showMenu"
import { showToast } from "@/components/ui/toast/showToast"
import { i18n } from "@/lib/i18n"
import { waitForRecords } from "@/lib/records/store"
import type { Services } from "@/services"

import { openPdfExport } from "./openPdfExport"

const LAYOUT_ICONS = [
  { layout: "grid", icon: LayoutGrid },
  { layout: "list", icon: List },
] as const

/** Asks for a layout and exports the folder's people. Shows its own progress and errors. */
export async function exportFolderPdf(services: Services, folderId: string) {
  const { people } = await waitForRecords()
  if (![...people.values()].some(person => person.folderIds.includes(folderId))) {
    showToast({ message: i18n.t("pdf.emptyFolder"), isError: true })
    return
  }
  showMenu({
    title: i18n.t("pdf.export"),
    items: LAYOUT_ICONS.map(({ layout, icon }) => ({
      icon,
      hue: "green",
      label: i18n.t(`pdf.layouts.${layout}.label`),
      description: i18n.t(`pdf.layouts.${layout}.description`),
      onPress: () => openPdfExport(services, { layout, folderId }),
    })),
  })
}
