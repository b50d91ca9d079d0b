import FolderIcon from "lucide-react-native/icons/folder"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

import { openFolderNameSheet } from "./FolderNameSheet"

export function NoFolders() {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={FolderIcon}
      hue="purple"
      title={t("folders.none.title")}
      message={t("folders.none.message")}
    >
      <Button isCompact icon={Plus} label={t("folders.new")} onPress={openFolderNameSheet} />
    </EmptyState>
  )
}
