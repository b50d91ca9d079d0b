import FolderX from "lucide-react-native/icons/folder-x"
import { useTranslation } from "react-i18next"

import { FolderDetail } from "@/components/folders/FolderDetail"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { useRecordStore } from "@/lib/records/store"
import type { ScreenProps } from "@/navigation/routes"

export function FolderScreen({ route, navigation }: ScreenProps<"Folder">) {
  const { t } = useTranslation()
  const folder = useRecordStore(records => records.folders.get(route.params.folderId))
  const isComplete = useRecordStore(state => state.isComplete)

  return (
    <Screen>
      {!isComplete && <LoadingState />}
      {isComplete && folder && <FolderDetail folder={folder} />}
      {isComplete && !folder && (
        <EmptyState icon={FolderX} hue="purple" title={t("folders.missing")}>
          <Button label={t("common.back")} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  )
}
