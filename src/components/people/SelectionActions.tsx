import FolderMinus from "lucide-react-native/icons/folder-minus"
import FolderPlus from "lucide-react-native/icons/folder-plus"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import {
  addPeopleToFolder,
  chooseFolder,
  removePeopleFromFolder,
} from "@/components/folders/folderCommands"
import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { ScreenFooter } from "@/components/ui/ScreenFooter"
import { useServices } from "@/hooks/useServices"
import type { Folder } from "@/lib/records/types"

import { confirmAndDeletePeople } from "./confirmAndDeletePeople"
import type { SelectionState } from "./usePeopleSelection"

type SelectionActionsProps = {
  selection: SelectionState
  /** The folder being shown, from which people can also be removed. */
  folder?: Folder
}

const ICON_BUTTON_CLASSES = "size-[54px]"

/** The bottom bar while people are being selected. An action that succeeds ends the selection. */
export function SelectionActions({ selection, folder }: SelectionActionsProps) {
  const { t } = useTranslation()
  const services = useServices()
  const { selectedPeople: people, stop } = selection
  const isEmpty = people.length === 0

  async function stopOnSuccess(action: Promise<boolean>) {
    if (await action) stop()
  }

  return (
    <ScreenFooter className="flex-row items-center gap-2">
      <Button
        variant="raised"
        icon={FolderPlus}
        className="flex-1"
        label={t("folders.addTo")}
        disabled={isEmpty}
        onPress={() =>
          chooseFolder(target => stopOnSuccess(addPeopleToFolder(services, target, people)))
        }
      />
      {folder && (
        <IconButton
          icon={FolderMinus}
          className={ICON_BUTTON_CLASSES}
          label={t("folders.removeFrom")}
          disabled={isEmpty}
          onPress={() => stopOnSuccess(removePeopleFromFolder(services, folder, people))}
        />
      )}
      <IconButton
        icon={Trash}
        color="red-label"
        className={`${ICON_BUTTON_CLASSES} bg-red-surface`}
        label={t("selection.delete")}
        disabled={isEmpty}
        onPress={() => stopOnSuccess(confirmAndDeletePeople(services, people))}
      />
    </ScreenFooter>
  )
}
