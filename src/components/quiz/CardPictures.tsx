import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { useServices } from "@/hooks/useServices"
import type { Person } from "@/lib/records/types"

const BACKDROP_BLUR_RADIUS = 40

/** The photo, the sketch or both side by side, uncropped. */
export function CardPictures({ person }: { person: Pick<Person, "photoUri" | "sketchUri"> }) {
  const { t } = useTranslation()
  const { imageStore } = useServices()

  function getImageProps(fileName: string) {
    return {
      source: { uri: imageStore.getUri(fileName) },
      // A disk cache would keep a copy of the picture after the person is deleted.
      cachePolicy: "memory",
      style: StyleSheet.absoluteFill,
    } as const
  }

  return (
    <View className="min-h-24 flex-1 flex-row gap-2">
      {person.photoUri && (
        <View className="flex-1 overflow-hidden rounded-card bg-background">
          <Image alt="" blurRadius={BACKDROP_BLUR_RADIUS} {...getImageProps(person.photoUri)} />
          <Image
            accessible
            alt={t("quiz.card.photo")}
            contentFit="contain"
            {...getImageProps(person.photoUri)}
          />
        </View>
      )}
      {person.sketchUri && (
        <View className="flex-1 overflow-hidden rounded-card bg-on-fill">
          <Image
            accessible
            alt={t("quiz.card.sketch")}
            contentFit="contain"
            {...getImageProps(person.sketchUri)}
          />
          {/* Sets the sketch's white background off from the card, and dims it in the dark theme. */}
          <View className="absolute inset-0 bg-scrim opacity-5 dark:opacity-15" />
        </View>
      )}
    </View>
  )
}
