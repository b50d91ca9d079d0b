import { isEqual } from "es-toolkit/predicate/isEqual"
import Pencil from "lucide-react-native/icons/pencil"
import Plus from "lucide-react-native/icons/plus"
import Trash from "lucide-react-native/icons/trash"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { showMenu } from "@/components/ui/overlay/showMenu"
import { Text } from "@/components/ui/Text"
import { useServices } from "@/hooks/useServices"
import { useDraftStore } from "@/lib/capture/drafts"
import type { CaptureValues } from "@/lib/capture/form"
import { PICTURE_FIELDS, type PictureField } from "@/lib/images/pictures"
import { removeUnusedImages } from "@/lib/images/removeUnusedImages"

import { addPicture, listPictureSources, PICTURE_ICONS } from "./pictureActions"
import { StoredImage } from "./StoredImage"

const THUMBNAIL_SIZE = 40

export function CapturePictureFields() {
  return (
    <View className="flex-row gap-3">
      {PICTURE_FIELDS.map(field => (
        <CapturePictureField key={field} field={field} />
      ))}
    </View>
  )
}

function findDraftId(values: CaptureValues) {
  const { drafts } = useDraftStore.getState()
  return drafts.filter(draft => isEqual(draft.values, values)).at(-1)?.id ?? null
}

function CapturePictureField({ field }: { field: PictureField }) {
  const { t } = useTranslation()
  const services = useServices()
  const form = useFormContext<CaptureValues>()
  const fileName = useWatch<CaptureValues, PictureField>({ name: field })

  async function replacePicture(newFileName: string | null) {
    const replacedFileName = form.getValues(field)
    form.setValue(field, newFileName, { shouldDirty: true })
    await removeUnusedImages(services, [replacedFileName])
  }

  function handlePress() {
    const target = { ownerId: findDraftId(form.getValues()), assign: replacePicture }
    if (!fileName) return addPicture(services, field, target)
    showMenu({
      title: t(`pictures.${field}.change`),
      items: [
        ...listPictureSources(services, field, target),
        {
          label: t(`pictures.${field}.remove`),
          icon: Trash,
          hue: "red",
          onPress: () => replacePicture(null),
        },
      ],
    })
  }

  return (
    <Pressable
      role="button"
      aria-label={t(`pictures.${field}.${fileName ? "change" : "add"}`)}
      className="flex-1 flex-row items-center gap-2 rounded-card bg-background p-2 active:opacity-60"
      onPress={handlePress}
    >
      {fileName ? (
        <View className="size-10 overflow-hidden rounded-xl">
          <StoredImage fileName={fileName} />
        </View>
      ) : (
        <IconTile
          icon={PICTURE_ICONS[field]}
          hue={field === "photoUri" ? "blue" : "purple"}
          size={THUMBNAIL_SIZE}
        />
      )}
      <Text variant="label" className="flex-1" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {t(`pictures.${field}.label`)}
      </Text>
      <Icon icon={fileName ? Pencil : Plus} color="muted-foreground" size={16} />
    </Pressable>
  )
}
