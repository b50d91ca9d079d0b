import { useTranslation } from "react-i18next"

import { CameraPanel } from "@/components/pictures/CameraPanel"
import { usePictureTarget } from "@/components/pictures/pictureRequests"
import { usePhotoReview } from "@/components/pictures/usePhotoReview"
import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"
import type { ScreenProps } from "@/navigation/routes"

export function CameraScreen({ navigation }: ScreenProps<"Camera">) {
  const { t } = useTranslation()
  const review = usePhotoReview(usePictureTarget("Camera"), () => navigation.goBack())
  return (
    <Screen>
      <StackHeader title={t("camera.title")} />
      <CameraPanel review={review} />
    </Screen>
  )
}
