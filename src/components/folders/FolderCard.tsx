import { useNavigation } from "@react-navigation/native"
import FolderIcon from "lucide-react-native/icons/folder"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Avatar } from "@/components/people/Avatar"
import { formatNames } from "@/components/people/formatNames"
import { useKnownProgress } from "@/components/people/useKnownProgress"
import { Icon } from "@/components/ui/Icon"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import type { FolderGroup } from "@/lib/folders/selectors"
import { getHue, HUE_CLASSES } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

const MAX_AVATAR_COUNT = 3

/** During a search, `group` holds only the matching members, and the card names them. */
export function FolderCard({ group, isSearching }: { group: FolderGroup; isSearching: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { folder, entries } = group
  const hue = getHue(folder.id)
  const { fraction, summary } = useKnownProgress(entries)
  const hasMatches = isSearching && entries.length > 0
  const caption = hasMatches ? formatNames(t, entries) : summary

  return (
    <Pressable
      role="button"
      aria-label={`${folder.name}, ${caption}`}
      className="min-h-[130px] flex-1 rounded-card bg-card p-3.5 active:opacity-60"
      onPress={() => navigation.navigate("Folder", { folderId: folder.id })}
    >
      <View className="h-8 flex-row items-center justify-between">
        <Icon icon={FolderIcon} color={`${hue}-label`} size={28} />
        <View className="flex-row">
          {entries.slice(0, MAX_AVATAR_COUNT).map(({ person }) => (
            <View key={person.id} className="-ml-2 rounded-full border-2 border-card">
              <Avatar person={person} size={27} hue={hue} isRound />
            </View>
          ))}
        </View>
      </View>
      <View className="grow justify-end pt-3">
        <Text variant="name" numberOfLines={3}>
          {folder.name}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {caption}
        </Text>
      </View>
      {!hasMatches && (
        <View aria-hidden className="pt-2.5">
          <ProgressBar
            label={t("browse.knownProgress")}
            fraction={fraction}
            hue={hue}
            className={mergeClasses("h-1.5", HUE_CLASSES[hue].surface)}
          />
        </View>
      )}
    </Pressable>
  )
}
