import { xor } from "es-toolkit/array/xor"
import FolderIcon from "lucide-react-native/icons/folder"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { selectFolders } from "@/lib/folders/selectors"
import { useRecordStore } from "@/lib/records/store"
import { getHue } from "@/lib/theme/hues"

import { openFolderNameSheet } from "./FolderNameSheet"

type FolderPickerProps = {
  folderIds: string[]
  /** Called on each change. A result of false, for a failed write, reverts the change. */
  onChange: (folderIds: string[]) => void | Promise<boolean>
}

/** Chooses any number of folders. When none exists yet, it asks for the name of the first. */
export function openFolderPicker(props: FolderPickerProps) {
  if (useRecordStore.getState().folders.size === 0) {
    openFolderNameSheet({ onSaved: folder => props.onChange([folder.id]) })
  } else {
    openOverlay(<FolderPickerSheet {...props} />, { exclusiveKey: "folderPicker" })
  }
}

function FolderPickerSheet({ folderIds, onChange }: FolderPickerProps) {
  const { t } = useTranslation()
  const { close } = useOverlay()
  const folders = useRecordStore(selectFolders)
  const [checkedIds, setCheckedIds] = useState(folderIds)

  async function toggleFolder(folderId: string) {
    const nextIds = xor(checkedIds, [folderId])
    setCheckedIds(nextIds)
    if ((await onChange(nextIds)) === false) setCheckedIds(checkedIds)
  }

  return (
    <Sheet
      title={t("folders.title")}
      footer={
        <View className="flex-row gap-3">
          <Button
            icon={Plus}
            className="flex-1"
            label={t("folders.new")}
            onPress={() => openFolderNameSheet({ onSaved: folder => toggleFolder(folder.id) })}
          />
          <Button variant="raised" className="flex-1" label={t("common.done")} onPress={close} />
        </View>
      }
    >
      <View className="-mx-2.5">
        <ListSection>
          {folders.map(folder => (
            <ListRow
              key={folder.id}
              role="checkbox"
              icon={FolderIcon}
              hue={getHue(folder.id)}
              label={folder.name}
              isChecked={checkedIds.includes(folder.id)}
              onPress={() => toggleFolder(folder.id)}
            />
          ))}
        </ListSection>
      </View>
    </Sheet>
  )
}
