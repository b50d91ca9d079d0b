import CameraOff from "lucide-react-native/icons/camera-off"
import Images from "lucide-react-native/icons/images"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorText } from "@/components/ui/ErrorText"
import { useServices } from "@/hooks/useServices"

import type { PhotoReview } from "./usePhotoReview"

type CameraProblemProps = { problem: "denied" | "failed"; review: PhotoReview; onRetry: () => void }

export function CameraProblem({ problem, review, onRetry }: CameraProblemProps) {
  const { t } = useTranslation()
  const { host } = useServices()
  const isDenied = problem === "denied"
  return (
    <EmptyState
      icon={CameraOff}
      hue="orange"
      title={t(`camera.${problem}.title`)}
      message={t(`camera.${problem}.message`)}
    >
      <Button
        variant="raised"
        label={t(isDenied ? "common.openSettings" : "common.retry")}
        onPress={isDenied ? () => host.openSettings() : onRetry}
      />
      <Button
        icon={Images}
        label={t("pictures.choosePhoto")}
        isLoading={review.isBusy}
        onPress={review.pickPhoto}
      />
      <ErrorText message={review.errorMessage} />
    </EmptyState>
  )
}
