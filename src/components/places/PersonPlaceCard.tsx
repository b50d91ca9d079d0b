import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import MapPin from "lucide-react-native/icons/map-pin"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { MiniMap } from "@/components/map/MiniMap"
import { Icon } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useDateFormat"
import { usePlaceLabel } from "@/hooks/usePlaceLabel"
import { useServices } from "@/hooks/useServices"
import type { PersonEntry } from "@/lib/people/entries"
import { hasPin } from "@/lib/places/placeDetails"
import { getHue } from "@/lib/theme/hues"

/** Where and when the person was first met. It opens the place editor. */
export function PersonPlaceCard({ entry: { person, place } }: { entry: PersonEntry }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { maps } = useServices()
  const label = usePlaceLabel(place)
  const metText = useDateFormat().formatDayAndTime(person.metAt)
  const details = [metText, place?.locality].filter(Boolean).join(" · ")
  const hasMap = maps.isAvailable && hasPin(place)

  return (
    <Pressable
      role="button"
      aria-label={t("places.editNamed", { label })}
      accessibilityHint={details}
      className="overflow-hidden rounded-card bg-card active:opacity-60"
      onPress={() => navigation.navigate("EditPlace", { personId: person.id })}
    >
      {hasMap && <MiniMap pin={place} hue={getHue(person.id)} />}
      <View className="min-h-[58px] flex-row items-center gap-3 px-3.5 py-2.5">
        {!hasMap && (
          <IconTile icon={place?.label || hasPin(place) ? MapPin : MapPinOff} hue="teal" />
        )}
        <View className="flex-1">
          <Text className="font-bold">{label}</Text>
          <Text variant="caption">{details}</Text>
        </View>
        <Icon icon={ChevronRight} color="muted-foreground" size={18} />
      </View>
    </Pressable>
  )
}
