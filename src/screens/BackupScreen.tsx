import Archive from "lucide-react-native/icons/archive"
import { useTranslation } from "react-i18next"

import { BackupPanel } from "@/components/backup/BackupPanel"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"
import { selectIsNotebookEmpty } from "@/lib/backup/selectors"
import { useRecordStore } from "@/lib/records/store"
import type { ScreenProps } from "@/navigation/routes"

export function BackupScreen({ navigation }: ScreenProps<"Backup">) {
  const { t } = useTranslation()
  const isComplete = useRecordStore(state => state.isComplete)
  const isNotebookEmpty = useRecordStore(selectIsNotebookEmpty)

  function renderContent() {
    if (!isComplete) return <LoadingState />
    if (!isNotebookEmpty) return <BackupPanel />
    return (
      <EmptyState
        icon={Archive}
        hue="green"
        title={t("backup.empty.title")}
        message={t("backup.empty.message")}
      >
        <Button
          variant="raised"
          label={t("people.empty.restore")}
          onPress={() => navigation.replace("Restore")}
        />
      </EmptyState>
    )
  }

  return (
    <Screen>
      <StackHeader title={t("backup.title")} />
      {renderContent()}
    </Screen>
  )
}
