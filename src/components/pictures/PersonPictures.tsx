import { useNavigation } from "@react-navigation/native"
import Maximize2 from "lucide-react-native/icons/maximize-2"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { PICTURE_FIELDS } from "@/lib/images/pictures"
import type { Person } from "@/lib/records/types"

import { StoredImage } from "./StoredImage"

/** The person's photo and sketch, side by side. */
export function PersonPictures({ person }: { person: Person }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!person.photoUri && !person.sketchUri) return null

  return (
    <View className="flex-row gap-3">
      {PICTURE_FIELDS.map(field => {
        const fileName = person[field]
        if (!fileName) return null
        const isSketch = field === "sketchUri"
        return (
          <Pressable
            key={field}
            role="button"
            aria-label={t(`pictures.${field}.view`)}
            className="flex-1 overflow-hidden rounded-card bg-card active:opacity-60"
            onPress={() => navigation.navigate("Picture", { personId: person.id, field })}
          >
            <View className={isSketch ? "h-44 bg-on-fill" : "h-44 bg-muted"}>
              <StoredImage
                fileName={fileName}
                contentFit={isSketch || !person.sketchUri ? "contain" : "cover"}
              />
            </View>
            <View className="flex-row items-center gap-2 px-3.5 py-2.5">
              <Text variant="label" className="flex-1">
                {t(`pictures.${field}.label`)}
              </Text>
              <Icon icon={Maximize2} color="muted-foreground" size={16} />
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
