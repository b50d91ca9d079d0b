import FolderIcon from "lucide-react-native/icons/folder"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import type { PersonEntry } from "@/lib/people/entries"
import { updatePerson } from "@/lib/people/updatePerson"
import { getHue } from "@/lib/theme/hues"

import { openFolderPicker } from "./FolderPickerSheet"

export function PersonFolderChips({ entry: { person, folders } }: { entry: PersonEntry }) {
  const { t } = useTranslation()
  const services = useServices()

  function openPicker() {
    openFolderPicker({
      folderIds: folders.map(folder => folder.id),
      onChange: folderIds => reportFailure(updatePerson(services, person.id, { folderIds })),
    })
  }

  return (
    <View className="-mb-1.5 flex-row flex-wrap gap-x-1.5">
      {folders.map(folder => (
        <Chip
          key={folder.id}
          icon={FolderIcon}
          hue={getHue(folder.id)}
          label={folder.name}
          accessibilityLabel={t("folders.change", { names: folder.name })}
          className="min-h-8"
          onPress={openPicker}
        />
      ))}
      {folders.length === 0 && (
        <Chip
          icon={FolderIcon}
          trailingIcon={Plus}
          label={t("folders.chip")}
          accessibilityLabel={t("folders.addTo")}
          className="min-h-8"
          onPress={openPicker}
        />
      )}
    </View>
  )
}
