import { useNavigation } from "@react-navigation/native"
import { partition } from "es-toolkit/array/partition"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import FileText from "lucide-react-native/icons/file-text"
import FolderOpen from "lucide-react-native/icons/folder-open"
import ListChecks from "lucide-react-native/icons/list-checks"
import ListPlus from "lucide-react-native/icons/list-plus"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import UserPlus from "lucide-react-native/icons/user-plus"
import { useTranslation } from "react-i18next"

import { CaptureTile } from "@/components/capture/CaptureTile"
import { exportFolderPdf } from "@/components/pdf/exportFolderPdf"
import { GroupSummary } from "@/components/people/GroupSummary"
import { PeopleList } from "@/components/people/PeopleList"
import { SelectionActions } from "@/components/people/SelectionActions"
import { SelectionHeader } from "@/components/people/SelectionHeader"
import { usePeopleSelection } from "@/components/people/usePeopleSelection"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconButton } from "@/components/ui/IconButton"
import { showMenu, type MenuItem } from "@/components/ui/overlay/showMenu"
import { StackHeader } from "@/components/ui/StackHeader"
import { useServices } from "@/hooks/useServices"
import { selectEntries } from "@/lib/people/entries"
import { useRecordStore } from "@/lib/records/store"
import type { Folder } from "@/lib/records/types"
import { getHue } from "@/lib/theme/hues"

import { confirmAndDeleteFolder } from "./folderCommands"
import { FolderMemberPicker } from "./FolderMemberPicker"
import { openFolderNameSheet } from "./FolderNameSheet"

export function FolderDetail({ folder }: { folder: Folder }) {
  const { t } = useTranslation()
  const services = useServices()
  const navigation = useNavigation()
  const folderId = folder.id
  const hue = getHue(folderId)
  const [members, candidates] = partition(useRecordStore(selectEntries), entry =>
    entry.person.folderIds.includes(folderId)
  )
  const memberSelection = usePeopleSelection(members)
  const candidateSelection = usePeopleSelection(candidates)

  async function deleteFolder() {
    if (await confirmAndDeleteFolder(services, folder)) navigation.goBack()
  }

  function openMenu() {
    const items: MenuItem[] = []
    if (candidates.length > 0) {
      const label = t("folders.addExisting")
      items.push({ label, icon: UserPlus, onPress: candidateSelection.start })
    }
    if (members.length > 0) {
      const exportPdf = () => exportFolderPdf(services, folderId)
      items.push(
        {
          label: t("selection.start"),
          icon: ListChecks,
          hue: "teal",
          onPress: memberSelection.start,
        },
        { label: t("pdf.export"), icon: FileText, hue: "green", onPress: exportPdf }
      )
    }
    const rename = () => openFolderNameSheet({ folder })
    items.push(
      { label: t("folders.rename"), icon: Pencil, hue: "purple", onPress: rename },
      { label: t("folders.delete.label"), icon: Trash, hue: "red", onPress: deleteFolder }
    )
    showMenu({ title: folder.name, items })
  }

  if (candidateSelection.selectedIds) {
    return (
      <FolderMemberPicker folder={folder} candidates={candidates} selection={candidateSelection} />
    )
  }

  const addListButton = (
    <Button
      isCompact
      hue={hue}
      icon={ListPlus}
      className="grow"
      label={t("addList.title")}
      onPress={() => navigation.navigate("AddList", { folderId })}
    />
  )

  return (
    <>
      {memberSelection.selectedIds ? (
        <SelectionHeader selection={memberSelection} entries={members} />
      ) : (
        <StackHeader title={folder.name}>
          <IconButton
            icon={Ellipsis}
            label={t("folders.actions", { name: folder.name })}
            onPress={openMenu}
          />
        </StackHeader>
      )}
      {members.length > 0 ? (
        <PeopleList
          sections={[{ title: null, entries: members }]}
          selection={memberSelection}
          header={
            <GroupSummary entries={members} hue={hue} quizScope={{ type: "folder", folderId }}>
              {addListButton}
            </GroupSummary>
          }
        />
      ) : (
        <EmptyState
          icon={FolderOpen}
          hue={hue}
          title={t("folders.empty.title")}
          message={t("folders.empty.message")}
        >
          {addListButton}
          {candidates.length > 0 && (
            <Button
              variant="plain"
              isCompact
              hue={hue}
              label={t("folders.addExisting")}
              onPress={candidateSelection.start}
            />
          )}
        </EmptyState>
      )}
      {memberSelection.selectedIds ? (
        <SelectionActions selection={memberSelection} folder={folder} />
      ) : (
        <CaptureTile folderId={folderId} />
      )}
    </>
  )
}
