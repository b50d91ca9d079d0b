import FolderIcon from "lucide-react-native/icons/folder"
import Plus from "lucide-react-native/icons/plus"

import { showDialog } from "@/components/ui/overlay/showDialog"
import { showMenu } from "@/components/ui/overlay/showMenu"
import { reportFailure, showToast } from "@/components/ui/toast/showToast"
import { addToFolder, deleteFolder, removeFromFolder, restoreFolder } from "@/lib/folders/actions"
import { selectFolders } from "@/lib/folders/selectors"
import { i18n } from "@/lib/i18n"
import { useRecordStore } from "@/lib/records/store"
import type { Folder, Person } from "@/lib/records/types"
import { getHue } from "@/lib/theme/hues"
import type { Services } from "@/services"

import { openFolderNameSheet } from "./FolderNameSheet"

/** Asks for one folder, existing or new. */
export function chooseFolder(onChosen: (folder: Folder) => void) {
  const folders = selectFolders(useRecordStore.getState())
  const createFolder = () => openFolderNameSheet({ onSaved: onChosen })
  if (folders.length === 0) return createFolder()
  showMenu({
    title: i18n.t("folders.addTo"),
    items: [
      ...folders.map(folder => ({
        label: folder.name,
        icon: FolderIcon,
        hue: getHue(folder.id),
        onPress: () => onChosen(folder),
      })),
      { label: i18n.t("folders.new"), icon: Plus, onPress: createFolder },
    ],
  })
}

/** Adds `people` and offers Undo. Resolves to whether the write succeeded. */
export async function addPeopleToFolder(services: Services, folder: Folder, people: Person[]) {
  const newMemberIds = people
    .filter(person => !person.folderIds.includes(folder.id))
    .map(person => person.id)
  if (!(await reportFailure(addToFolder(services, folder.id, newMemberIds)))) return false
  showToast({
    message: i18n.t("folders.added", { count: people.length, name: folder.name }),
    onUndo: () => removeFromFolder(services, folder.id, newMemberIds),
  })
  return true
}

/** Removes `people` and offers Undo. Resolves to whether the write succeeded. */
export async function removePeopleFromFolder(services: Services, folder: Folder, people: Person[]) {
  const personIds = people.map(person => person.id)
  if (!(await reportFailure(removeFromFolder(services, folder.id, personIds)))) return false
  showToast({
    message: i18n.t("folders.removed", { count: people.length, name: folder.name }),
    onUndo: () => addToFolder(services, folder.id, personIds),
  })
  return true
}

/** Asks, deletes and offers Undo. Resolves to whether `folder` was deleted. */
export async function confirmAndDeleteFolder(services: Services, { id, name }: Folder) {
  const isConfirmed = await showDialog({
    title: i18n.t("folders.delete.title", { name }),
    message: i18n.t("folders.delete.message"),
    confirmLabel: i18n.t("common.delete"),
    isDestructive: true,
  })
  if (!isConfirmed) return false
  return reportFailure(
    deleteFolder(services, id).then(deletedFolder =>
      showToast({
        message: i18n.t("folders.delete.done", { name }),
        onUndo: () => restoreFolder(services, deletedFolder),
      })
    )
  )
}
