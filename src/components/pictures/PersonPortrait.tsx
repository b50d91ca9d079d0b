import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { Avatar } from "@/components/people/Avatar"
import { useServices } from "@/hooks/useServices"
import { createPersonTarget } from "@/lib/images/createPersonTarget"
import type { Person } from "@/lib/records/types"

import { addPicture } from "./pictureActions"

const PORTRAIT_SIZE = 88

/** The large avatar. It opens the photo, or offers to add one. */
export function PersonPortrait({ person }: { person: Person }) {
  const { t } = useTranslation()
  const services = useServices()
  const navigation = useNavigation()
  const { id: personId, name, photoUri } = person

  function handlePress() {
    if (photoUri) navigation.navigate("Picture", { personId, field: "photoUri" })
    else addPicture(services, "photoUri", createPersonTarget(services, personId, "photoUri"))
  }

  return (
    <Pressable
      role="button"
      aria-label={t(photoUri ? "pictures.photoUri.description" : "pictures.addPortrait", { name })}
      className="active:opacity-60"
      onPress={handlePress}
    >
      <Avatar person={person} size={PORTRAIT_SIZE} />
    </Pressable>
  )
}
