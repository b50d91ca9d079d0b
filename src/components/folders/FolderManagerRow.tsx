import { useNavigation } from "@react-navigation/native"
import FolderIcon from "lucide-react-native/icons/folder"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { useServices } from "@/hooks/useServices"
import type { FolderGroup } from "@/lib/folders/selectors"
import { getHue } from "@/lib/theme/hues"

import { confirmAndDeleteFolder } from "./folderCommands"
import { openFolderNameSheet } from "./FolderNameSheet"

export function FolderManagerRow({ folder, entries }: FolderGroup) {
  const { t } = useTranslation()
  const services = useServices()
  const navigation = useNavigation()
  const { id, name } = folder
  const countText = t("common.personCount", { count: entries.length })

  return (
    <View className="flex-row items-center pr-1.5">
      <Pressable
        role="button"
        aria-label={`${name}, ${countText}`}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 active:opacity-60"
        onPress={() => navigation.navigate("Folder", { folderId: id })}
      >
        <IconTile icon={FolderIcon} hue={getHue(id)} size={40} />
        <View className="flex-1">
          <Text variant="name">{name}</Text>
          <Text variant="caption">{countText}</Text>
        </View>
      </Pressable>
      <IconButton
        icon={Pencil}
        color="muted-foreground"
        label={t("folders.renameNamed", { name })}
        onPress={() => openFolderNameSheet({ folder })}
      />
      <IconButton
        icon={Trash}
        color="red-label"
        label={t("folders.delete.labelNamed", { name })}
        onPress={() => confirmAndDeleteFolder(services, folder)}
      />
    </View>
  )
}
