import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import MapPin from "lucide-react-native/icons/map-pin"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { formatNames } from "@/components/people/formatNames"
import { Icon } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { isLabelled, type PlaceGroup } from "@/lib/places/groups"

import { usePlaceGroupTitle } from "./usePlaceGroupTitle"

export function PlaceRow({ group, isSearching }: { group: PlaceGroup; isSearching: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const title = usePlaceGroupTitle(group)
  const names = formatNames(t, group.entries)
  const locality = isLabelled(group) ? group.place?.locality : null
  const count = group.entries.length
  const countText = t(isSearching ? "browse.matchCount" : "common.personCount", { count })

  return (
    <Pressable
      role="button"
      aria-label={[title, locality, countText].filter(Boolean).join(", ")}
      accessibilityHint={names}
      className="flex-row items-center gap-3 px-3.5 py-3 active:bg-muted"
      onPress={() => navigation.navigate("Place", { placeKey: group.key })}
    >
      <IconTile
        icon={group.place ? MapPin : MapPinOff}
        hue={isLabelled(group) ? "teal" : "purple"}
        size={46}
      />
      <View className="flex-1">
        <Text variant="name" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" className="text-foreground" numberOfLines={1}>
          {names}
        </Text>
        <Text variant="caption">{[countText, locality].filter(Boolean).join(" · ")}</Text>
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" size={18} />
    </Pressable>
  )
}
