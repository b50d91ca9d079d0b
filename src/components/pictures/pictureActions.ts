import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import PenLine from "lucide-react-native/icons/pen-line"

import { showDialog } from "@/components/ui/overlay/showDialog"
import { showMenu, type MenuItem } from "@/components/ui/overlay/showMenu"
import { showToast } from "@/components/ui/toast/showToast"
import { i18n } from "@/lib/i18n"
import { pickLibraryPhoto } from "@/lib/images/libraryPhotos"
import { assignOrRemove, type PictureField, type PictureTarget } from "@/lib/images/pictures"
import type { Services } from "@/services"

import { requestPicture } from "./pictureRequests"

export const PICTURE_ICONS = { photoUri: Camera, sketchUri: PenLine }

async function addLibraryPhoto(services: Services, target: PictureTarget) {
  try {
    const fileName = await pickLibraryPhoto(services, target.ownerId)
    if (fileName) await assignOrRemove(services, target, fileName)
  } catch (error) {
    console.warn("Failed to add a library photo", error)
    showToast({ message: i18n.t("pictures.photoFailed"), isError: true })
  }
}

/** The ways to get a new picture for `field`. */
export function listPictureSources(
  services: Services,
  field: PictureField,
  target: PictureTarget
): MenuItem[] {
  if (field === "sketchUri") {
    const onPress = () => requestPicture("Sketch", target)
    return [{ label: i18n.t("pictures.drawSketch"), icon: PenLine, hue: "purple", onPress }]
  }
  return [
    {
      label: i18n.t("pictures.takePhoto"),
      icon: Camera,
      onPress: () => requestPicture("Camera", target),
    },
    {
      label: i18n.t("pictures.choosePhoto"),
      icon: Images,
      hue: "teal",
      onPress: () => addLibraryPhoto(services, target),
    },
  ]
}

/** Opens the sketch pad, or the choice between the camera and the library. */
export function addPicture(services: Services, field: PictureField, target: PictureTarget) {
  if (field === "sketchUri") return requestPicture("Sketch", target)
  showMenu({
    title: i18n.t("pictures.photoUri.add"),
    items: listPictureSources(services, field, target),
  })
}

export function confirmPictureRemoval(field: PictureField) {
  return showDialog({
    title: i18n.t(`pictures.${field}.removeTitle`),
    message: i18n.t("pictures.removeMessage"),
    confirmLabel: i18n.t("common.remove"),
    isDestructive: true,
  })
}
