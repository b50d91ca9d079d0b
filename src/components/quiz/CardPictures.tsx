import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StoredImage } from "@/components/pictures/StoredImage"
import type { Person } from "@/lib/records/types"

/** The photo, the sketch or both side by side, uncropped. */
export function CardPictures({ person }: { person: Pick<Person, "photoUri" | "sketchUri"> }) {
  const { t } = useTranslation()
  return (
    <View className="min-h-24 flex-1 flex-row gap-2">
      {person.photoUri && (
        <View className="flex-1 overflow-hidden rounded-card bg-background">
          <StoredImage
            fileName={person.photoUri}
            description={t("quiz.card.photo")}
            contentFit="contain"
          />
        </View>
      )}
      {person.sketchUri && (
        <View className="flex-1 overflow-hidden rounded-card bg-on-fill">
          <StoredImage
            fileName={person.sketchUri}
            description={t("quiz.card.sketch")}
            contentFit="contain"
          />
          {/* Sets the sketch's white background off from the card, and dims it in the dark theme. */}
          <View className="absolute inset-0 bg-scrim opacity-5 dark:opacity-15" />
        </View>
      )}
    </View>
  )
}
