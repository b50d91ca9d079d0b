import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up"
import FileX from "lucide-react-native/icons/file-x"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { announceText } from "@/components/ui/announceText"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Text } from "@/components/ui/Text"
import { InvalidBackupError, NewerBackupError } from "@/lib/backup/errors"

type RestoreFailureProps = { error: unknown; onChooseFile: () => void }

export function RestoreFailure({ error, onChooseFile }: RestoreFailureProps) {
  const { t } = useTranslation()

  function describeError() {
    if (error instanceof InvalidBackupError) {
      const { kind, path = "", limit = 0 } = error.fault
      const message = t(`restore.faults.${kind}`, { path, limit })
      return { icon: FileX, hue: "red", title: t("restore.unreadable"), message } as const
    }
    const isNewer = error instanceof NewerBackupError
    const group = isNewer ? "newerVersion" : "failure"
    return {
      icon: isNewer ? CircleArrowUp : TriangleAlert,
      hue: isNewer ? "orange" : "red",
      title: t(`restore.${group}.title`),
      message: t(`restore.${group}.message`),
    } as const
  }

  const description = describeError()
  useEffect(() => {
    announceText(description.title)
  }, [description.title])

  return (
    <EmptyState {...description}>
      <Text variant="label" className="pb-3 text-center">
        {t("restore.nothingChanged")}
      </Text>
      <Button variant="raised" label={t("restore.chooseFile")} onPress={onChooseFile} />
    </EmptyState>
  )
}
