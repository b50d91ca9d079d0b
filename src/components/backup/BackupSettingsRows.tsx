import { useNavigation } from "@react-navigation/native"
import Archive from "lucide-react-native/icons/archive"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import FileText from "lucide-react-native/icons/file-text"
import { useTranslation } from "react-i18next"

import { openPdfExport } from "@/components/pdf/openPdfExport"
import { ListRow } from "@/components/ui/ListRow"
import { showToast } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { useRecordStore } from "@/lib/records/store"

import { useLastBackupLabel } from "./useBackupHistory"

export function BackupSettingsRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const services = useServices()
  const lastBackupLabel = useLastBackupLabel()
  const hasPeople = useRecordStore(state => state.people.size > 0)

  function exportPdf() {
    if (hasPeople) openPdfExport(services, { layout: "list" })
    else showToast({ message: t("pdf.noPeople"), isError: true })
  }

  return (
    <>
      <ListRow
        icon={Archive}
        hue="green"
        label={t("backup.title")}
        value={lastBackupLabel}
        onPress={() => navigation.navigate("Backup")}
      />
      <ListRow
        icon={ArchiveRestore}
        hue="green"
        label={t("restore.title")}
        onPress={() => navigation.navigate("Restore")}
      />
      <ListRow icon={FileText} hue="green" label={t("pdf.export")} onPress={exportPdf} />
    </>
  )
}
