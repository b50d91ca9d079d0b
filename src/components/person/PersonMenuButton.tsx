import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import FolderPlus from "lucide-react-native/icons/folder-plus"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { addPeopleToFolder, chooseFolder } from "@/components/folders/folderCommands"
import { openFollowUpSheet } from "@/components/followUps/FollowUpSheet"
import { confirmAndDeletePeople } from "@/components/people/confirmAndDeletePeople"
import { IconButton } from "@/components/ui/IconButton"
import { showMenu } from "@/components/ui/overlay/showMenu"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useServices } from "@/hooks/useServices"
import type { Person } from "@/lib/records/types"

type PersonMenuButtonProps = { person: Person; onEdit: () => void; onDeleted?: () => void }

export function PersonMenuButton({ person, onEdit, onDeleted }: PersonMenuButtonProps) {
  const { t } = useTranslation()
  const services = useServices()
  const { formatFullDate } = useDateFormat()

  function formatHistory() {
    const createdDate = formatFullDate(person.createdAt)
    const updatedDate = formatFullDate(person.updatedAt)
    const addedText = t("person.added", { date: createdDate })
    if (updatedDate === createdDate) return addedText
    return `${addedText}\n${t("person.changed", { date: updatedDate })}`
  }

  function openMenu() {
    showMenu({
      title: person.name,
      subtitle: formatHistory(),
      items: [
        { label: t("common.edit"), icon: Pencil, onPress: onEdit },
        {
          label: t("followUps.newTitle"),
          icon: CalendarPlus,
          hue: "green",
          onPress: () => openFollowUpSheet({ personId: person.id }),
        },
        {
          label: t("folders.addTo"),
          icon: FolderPlus,
          hue: "purple",
          onPress: () => chooseFolder(folder => addPeopleToFolder(services, folder, [person])),
        },
        {
          label: t("common.delete"),
          icon: Trash,
          hue: "red",
          onPress: () => confirmAndDeletePeople(services, [person], onDeleted),
        },
      ],
    })
  }

  return (
    <IconButton
      icon={Ellipsis}
      label={t("person.actions", { name: person.name })}
      onPress={openMenu}
    />
  )
}
