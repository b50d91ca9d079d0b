import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Navigation from "lucide-react-native/icons/navigation"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { formatNames } from "@/components/people/formatNames"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"

import { useNearbyPeople } from "./useNearbyPeople"

/** Names the people met near the user. A list header with its own bottom margin. */
export function NearYouCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const nearbyPeople = useNearbyPeople()
  if (nearbyPeople.length === 0) return null

  const label = nearbyPeople[0]?.place.label
  const title = label ? t("nearYou.titleAt", { label }) : t("nearYou.title")
  const names = formatNames(
    t,
    nearbyPeople.map(nearbyPerson => nearbyPerson.entry)
  )

  return (
    <Pressable
      role="button"
      aria-label={`${title}: ${names}`}
      className="mb-3 gap-1 rounded-card bg-teal-surface px-3.5 py-3 active:opacity-60"
      onPress={() => navigation.navigate("NearYou")}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Navigation} color="teal-label" size={16} />
        <Text variant="label" className="flex-1 font-bold text-teal-label" numberOfLines={1}>
          {title}
        </Text>
        <Icon icon={ChevronRight} color="teal-label" size={18} />
      </View>
      <Text variant="heading" numberOfLines={3}>
        {names}
      </Text>
    </Pressable>
  )
}
