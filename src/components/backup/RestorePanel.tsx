import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { useRecordStore } from "@/lib/records/store"

import { RestoreFailure } from "./RestoreFailure"
import { RestorePreview } from "./RestorePreview"
import { TaskProgress } from "./TaskProgress"
import { useRestoreFlow } from "./useRestoreFlow"

export function RestorePanel() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const personCount = useRecordStore(state => state.people.size)
  const { step, progress, chooseFile, cancelReading, applyBackup } = useRestoreFlow()

  // The transaction cannot be cancelled, and its outcome must be seen.
  usePreventRemove(step.name === "applying", () => {})

  if (step.name === "preview" || step.name === "applying") {
    const isApplying = step.name === "applying"
    return <RestorePreview backup={step.backup} isApplying={isApplying} onApply={applyBackup} />
  }

  if (step.name === "done") {
    return (
      <EmptyState
        icon={CircleCheck}
        hue="green"
        title={t("restore.done.title")}
        message={t("restore.done.message", { count: personCount })}
      >
        <Button
          variant="raised"
          label={t("restore.done.showPeople")}
          onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "People" }))}
        />
      </EmptyState>
    )
  }

  if (step.name === "failure" && progress === null) {
    return <RestoreFailure error={step.error} onChooseFile={chooseFile} />
  }

  return (
    <EmptyState
      icon={ArchiveRestore}
      hue="green"
      title={t("restore.intro.title")}
      message={t("restore.intro.message")}
    >
      {progress === null ? (
        <Button variant="raised" label={t("restore.chooseFile")} onPress={chooseFile} />
      ) : (
        <TaskProgress label={t("restore.reading")} fraction={progress} onCancel={cancelReading} />
      )}
    </EmptyState>
  )
}
