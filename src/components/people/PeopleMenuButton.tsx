import { useNavigation } from "@react-navigation/native"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import FolderCog from "lucide-react-native/icons/folder-cog"
import ListChecks from "lucide-react-native/icons/list-checks"
import ListPlus from "lucide-react-native/icons/list-plus"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"
import { showMenu, type MenuItem } from "@/components/ui/overlay/showMenu"

/** Without `onSelectPeople`, the menu has no item that starts a selection. */
export function PeopleMenuButton({ onSelectPeople }: { onSelectPeople?: () => void }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function openMenu() {
    const items: MenuItem[] = [
      { label: t("addList.title"), icon: ListPlus, onPress: () => navigation.navigate("AddList") },
      {
        label: t("folders.manage"),
        icon: FolderCog,
        hue: "purple",
        onPress: () => navigation.navigate("FolderManager"),
      },
    ]
    if (onSelectPeople) {
      items.push({
        label: t("selection.start"),
        icon: ListChecks,
        hue: "teal",
        onPress: onSelectPeople,
      })
    }
    showMenu({ title: t("tabs.People"), items })
  }

  return <IconButton icon={Ellipsis} label={t("browse.menu")} onPress={openMenu} />
}
