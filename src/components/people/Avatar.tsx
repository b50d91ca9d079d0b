import { Image } from "expo-image"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useServices } from "@/hooks/useServices"
import type { Person } from "@/lib/records/types"
import { getInitial } from "@/lib/text/characters"
import { getHue, HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

type AvatarProps = {
  person: Pick<Person, "id" | "name" | "photoUri">
  size?: number
  isRound?: boolean
  /** The person's own hue by default. */
  hue?: Hue
}

/** The photo, or the initial. Decorative: the name is always beside it. */
export function Avatar({ person, size = 46, isRound, hue = getHue(person.id) }: AvatarProps) {
  const { imageStore } = useServices()
  return (
    <View
      aria-hidden
      className={mergeClasses(
        "items-center justify-center overflow-hidden",
        HUE_CLASSES[hue].surface
      )}
      style={{ width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) }}
    >
      {person.photoUri ? (
        <Image
          alt=""
          source={{ uri: imageStore.getUri(person.photoUri) }}
          recyclingKey={person.photoUri}
          // A disk cache would keep a copy of the photo after the person is deleted.
          cachePolicy="memory"
          style={{ width: size, height: size }}
        />
      ) : (
        <Text
          className={mergeClasses("font-extrabold", HUE_CLASSES[hue].label)}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
          allowFontScaling={false}
        >
          {getInitial(person.name)}
        </Text>
      )}
    </View>
  )
}
