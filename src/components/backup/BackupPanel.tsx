import { useNavigation } from "@react-navigation/native"
import Archive from "lucide-react-native/icons/archive"
import Calendar from "lucide-react-native/icons/calendar"
import ImageOff from "lucide-react-native/icons/image-off"
import LockOpen from "lucide-react-native/icons/lock-open"
import Share from "lucide-react-native/icons/share"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { ScreenFooter } from "@/components/ui/ScreenFooter"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { useServices } from "@/hooks/useServices"
import { createBackup } from "@/lib/backup/createBackup"
import { useRecordStore } from "@/lib/records/store"

import { ContentRows } from "./ContentRows"
import { StatusHeading } from "./StatusHeading"
import { TaskProgress } from "./TaskProgress"
import { useLastBackupLabel } from "./useBackupHistory"
import { useTask } from "./useTask"

type Outcome = { status: "intro" | "failure" } | { status: "shared"; missingImageCount: number }

const STATUS_PICTURES = {
  intro: { icon: Archive, hue: "green" },
  shared: { icon: Share, hue: "green" },
  failure: { icon: TriangleAlert, hue: "red" },
} as const

export function BackupPanel() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const services = useServices()
  const people = useRecordStore(state => state.people)
  const lastBackupLabel = useLastBackupLabel()
  const { progress, runTask, cancelTask } = useTask()
  const [outcome, setOutcome] = useState<Outcome>({ status: "intro" })
  const { status } = outcome

  function startBackup() {
    setOutcome({ status: "intro" })
    void runTask(
      async task => {
        const { missingImageCount } = await createBackup(services, task)
        setOutcome({ status: "shared", missingImageCount })
      },
      error => {
        console.warn("Failed to create a backup", error)
        setOutcome({ status: "failure" })
      }
    )
  }

  function renderActions() {
    if (progress !== null) {
      return <TaskProgress label={t("backup.progress")} fraction={progress} onCancel={cancelTask} />
    }
    if (status !== "shared") {
      const label = t(status === "failure" ? "common.retry" : "backup.start")
      return <Button variant="raised" label={label} onPress={startBackup} />
    }
    return (
      <>
        <Button variant="raised" label={t("common.done")} onPress={navigation.goBack} />
        <Button variant="plain" isCompact label={t("backup.startAgain")} onPress={startBackup} />
      </>
    )
  }

  return (
    <>
      <ScreenScrollView>
        <StatusHeading
          {...STATUS_PICTURES[status]}
          title={t(`backup.${status}.title`)}
          message={t(`backup.${status}.message`)}
        />
        {status === "shared" && outcome.missingImageCount > 0 && (
          <Banner
            icon={ImageOff}
            hue="red"
            message={t("backup.missingPictures", { count: outcome.missingImageCount })}
          />
        )}
        <Banner icon={LockOpen} hue="orange" message={t("backup.notEncrypted")} />
        <ListSection>
          <ContentRows people={[...people.values()]} />
          <ListRow
            icon={Calendar}
            hue="green"
            label={t("backup.contents.lastBackup")}
            value={lastBackupLabel}
          />
        </ListSection>
      </ScreenScrollView>
      <ScreenFooter>{renderActions()}</ScreenFooter>
    </>
  )
}
