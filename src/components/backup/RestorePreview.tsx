import Equal from "lucide-react-native/icons/equal"
import Plus from "lucide-react-native/icons/plus"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { showDialog } from "@/components/ui/overlay/showDialog"
import { ScreenFooter } from "@/components/ui/ScreenFooter"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useDateFormat"
import { previewChanges } from "@/lib/backup/previewChanges"
import type { RestoreMode } from "@/lib/backup/restoreBackup"
import { selectIsNotebookEmpty } from "@/lib/backup/selectors"
import type { StagedBackup } from "@/lib/backup/stageBackup"
import { useRecordStore } from "@/lib/records/store"
import type { Person } from "@/lib/records/types"

import { ContentRows } from "./ContentRows"

type RestorePreviewProps = {
  backup: StagedBackup
  isApplying: boolean
  onApply: (mode: RestoreMode) => void
}

const MODES = ["merge", "replace"] as const

const CHANGE_ROWS = [
  { change: "removed", icon: Trash, hue: "red" },
  { change: "added", icon: Plus, hue: "green" },
  { change: "updated", icon: RefreshCw, hue: "orange" },
  { change: "unchanged", icon: Equal, hue: "teal" },
] as const

const LISTED_NAME_COUNT = 3

/** What the file holds and what each mode would do, before anything changes. */
export function RestorePreview({ backup, isApplying, onApply }: RestorePreviewProps) {
  const { t } = useTranslation()
  const { formatFullDate, formatTime } = useDateFormat()
  const currentPeople = useRecordStore(state => state.people)
  const isNotebookEmpty = useRecordStore(selectIsNotebookEmpty)
  // In an empty notebook Replace loses nothing, and it also brings the settings back.
  const [mode, setMode] = useState<RestoreMode>(isNotebookEmpty ? "replace" : "merge")
  const changes = previewChanges(currentPeople, backup.records.people, mode)
  const isDestructive = mode === "replace" && !isNotebookEmpty

  function listNames(people: Person[]) {
    const listedPeople = people.slice(0, LISTED_NAME_COUNT)
    const names = listedPeople.map(person => person.name).join(", ")
    const count = people.length - listedPeople.length
    return count > 0 ? t("common.namesAndOthers", { names, count }) : names
  }

  function confirmReplace() {
    return showDialog({
      title: t("restore.confirmReplace.title"),
      message:
        currentPeople.size > 0
          ? t("restore.confirmReplace.message", { count: currentPeople.size })
          : t("restore.confirmReplace.foldersOnly"),
      confirmLabel: t("restore.modes.replace"),
      isDestructive: true,
    })
  }

  async function handleApply() {
    if (!isDestructive || (await confirmReplace())) onApply(mode)
  }

  return (
    <>
      <ScreenScrollView>
        <ListSection
          title={t("restore.backupDate", {
            date: formatFullDate(backup.exportedAt),
            time: formatTime(backup.exportedAt),
          })}
        >
          <ContentRows people={backup.records.people} />
        </ListSection>
        <View className="gap-3 pt-2">
          <SegmentedControl
            label={t("restore.modeLabel")}
            options={MODES.map(value => ({ value, label: t(`restore.modes.${value}`) }))}
            value={mode}
            onChange={value => !isApplying && setMode(value)}
          />
          <Text variant="secondary" className="px-1">
            {t(`restore.explanations.${mode}`)}
          </Text>
        </View>
        <ListSection>
          {CHANGE_ROWS.filter(({ change }) => changes[change].length > 0).map(
            ({ change, icon, hue }) => (
              <ListRow
                key={change}
                icon={icon}
                hue={hue}
                label={t(`restore.changes.${change}`, { count: changes[change].length })}
                description={listNames(changes[change])}
              />
            )
          )}
        </ListSection>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant="raised"
          hue={isDestructive ? "red" : "blue"}
          label={isApplying ? t("restore.applying") : t(`restore.modes.${mode}`)}
          isLoading={isApplying}
          onPress={handleApply}
        />
      </ScreenFooter>
    </>
  )
}
