import { useNavigation } from "@react-navigation/native"
import ImageOff from "lucide-react-native/icons/image-off"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { StackHeader } from "@/components/ui/StackHeader"
import { reportFailure } from "@/components/ui/toast/showToast"
import { useToastClearance } from "@/components/ui/toast/toastClearance"
import { useServices } from "@/hooks/useServices"
import { createPersonTarget } from "@/lib/images/createPersonTarget"
import type { PictureField } from "@/lib/images/pictures"
import { updatePerson } from "@/lib/people/updatePerson"
import type { Person } from "@/lib/records/types"

import { addPicture, confirmPictureRemoval, PICTURE_ICONS } from "./pictureActions"
import { StoredImage } from "./StoredImage"

export function PictureViewer({ person, field }: { person: Person; field: PictureField }) {
  const { t } = useTranslation()
  const handleFooterLayout = useToastClearance()
  const services = useServices()
  const navigation = useNavigation()
  const [unreadableFileName, setUnreadableFileName] = useState<string | null>(null)
  const fileName = person[field]

  async function removePicture() {
    if (!(await confirmPictureRemoval(field))) return
    if (await reportFailure(updatePerson(services, person.id, { [field]: null }))) {
      navigation.goBack()
    }
  }

  return (
    <>
      <StackHeader title={person.name} />
      {fileName && fileName !== unreadableFileName ? (
        <View className="flex-1">
          <StoredImage
            fileName={fileName}
            description={t(`pictures.${field}.description`, { name: person.name })}
            contentFit="contain"
            onError={() => setUnreadableFileName(fileName)}
          />
        </View>
      ) : (
        <EmptyState
          icon={ImageOff}
          hue="purple"
          title={t(`pictures.${field}.missing`)}
          message={t("pictures.missingMessage")}
        />
      )}
      <View
        className="w-full max-w-2xl flex-row gap-3 self-center p-4"
        onLayout={handleFooterLayout}
      >
        {!!fileName && (
          <Button
            className="flex-1"
            hue="red"
            icon={Trash}
            label={t("common.remove")}
            onPress={removePicture}
          />
        )}
        <Button
          className="flex-1"
          icon={PICTURE_ICONS[field]}
          label={t(fileName ? "pictures.replace" : `pictures.${field}.add`)}
          onPress={() =>
            addPicture(services, field, createPersonTarget(services, person.id, field))
          }
        />
      </View>
    </>
  )
}
