import { useTranslation } from "react-i18next"

import { RestorePanel } from "@/components/backup/RestorePanel"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"
import { useRecordStore } from "@/lib/records/store"

export function RestoreScreen() {
  const { t } = useTranslation()
  const isComplete = useRecordStore(state => state.isComplete)
  return (
    <Screen>
      <StackHeader title={t("restore.title")} />
      {isComplete ? <RestorePanel /> : <LoadingState />}
    </Screen>
  )
}
