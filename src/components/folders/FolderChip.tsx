import FolderIcon from "lucide-react-native/icons/folder"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { selectFolders } from "@/lib/folders/selectors"
import { useRecordStore } from "@/lib/records/store"
import { getHue } from "@/lib/theme/hues"

import { openFolderPicker } from "./FolderPickerSheet"

type FolderChipProps = {
  folderIds: string[]
  /** Shows only the icon until a folder is chosen. */
  isCompact?: boolean
  onChange: (folderIds: string[]) => void
}

/** Shows the folders chosen in a form, and opens the picker. */
export function FolderChip({ folderIds, isCompact, onChange }: FolderChipProps) {
  const { t } = useTranslation()
  const folders = useRecordStore(selectFolders).filter(folder => folderIds.includes(folder.id))
  const [firstFolder] = folders
  const names = folders.map(folder => folder.name).join(", ")

  return (
    <Chip
      icon={FolderIcon}
      isLabelHidden={isCompact && !firstFolder}
      hue={firstFolder && getHue(firstFolder.id)}
      label={
        folders.length > 1
          ? t("folders.count", { count: folders.length })
          : (firstFolder?.name ?? t("folders.chip"))
      }
      accessibilityLabel={firstFolder ? t("folders.change", { names }) : t("folders.addTo")}
      onPress={() => openFolderPicker({ folderIds, onChange })}
    />
  )
}
