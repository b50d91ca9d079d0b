import { useIsFocused } from "@react-navigation/native"
import Images from "lucide-react-native/icons/images"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import SwitchCamera from "lucide-react-native/icons/switch-camera"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ErrorText } from "@/components/ui/ErrorText"
import { IconButton } from "@/components/ui/IconButton"
import { useToastClearance } from "@/components/ui/toast/toastClearance"
import { useServices } from "@/hooks/useServices"
import { useLockStore } from "@/lib/lock/store"
import type { CameraFacing, CameraHandle } from "@/services/cameraProvider"

import { CameraProblem } from "./CameraProblem"
import { ShutterButton } from "./ShutterButton"
import { StoredImage } from "./StoredImage"
import { useCameraStatus } from "./useCameraStatus"
import type { PhotoReview } from "./usePhotoReview"

/** The viewfinder with its controls, and then the new photo with Retake and Use. */
export function CameraPanel({ review }: { review: PhotoReview }) {
  const { t } = useTranslation()
  const handleFooterLayout = useToastClearance()
  const { Preview } = useServices().camera
  const { status, handleReady, handleError, retry } = useCameraStatus()
  const [facing, setFacing] = useState<CameraFacing>("back")
  const cameraRef = useRef<CameraHandle>(null)
  const isFocused = useIsFocused()
  const isLocked = useLockStore(state => state.isLocked)
  const isRunning = (status === "starting" || status === "ready") && isFocused && !isLocked
  const { fileName, isBusy } = review

  if (!fileName && (status === "denied" || status === "failed")) {
    return <CameraProblem problem={status} review={review} onRetry={retry} />
  }
  return (
    <View className="flex-1 gap-3 px-4">
      <View className="flex-1 overflow-hidden rounded-sheet bg-scrim">
        {/* It keeps running behind the new photo, so that a retake starts at once. */}
        {isRunning && (
          <Preview ref={cameraRef} facing={facing} onReady={handleReady} onError={handleError} />
        )}
        {!!fileName && (
          <View className="absolute inset-0 bg-scrim">
            <StoredImage
              fileName={fileName}
              description={t("camera.newPhoto")}
              contentFit="contain"
            />
          </View>
        )}
      </View>
      <View className="gap-3 pb-4" onLayout={handleFooterLayout}>
        <ErrorText message={review.errorMessage} />
        {fileName ? (
          <View className="min-h-[84px] flex-row items-center gap-3">
            <Button
              className="flex-1"
              icon={RotateCcw}
              label={t("camera.retake")}
              disabled={isBusy}
              onPress={review.discardPhoto}
            />
            <Button
              className="flex-1"
              variant="raised"
              label={t("camera.use")}
              isLoading={isBusy}
              onPress={() => review.keepPhoto(fileName)}
            />
          </View>
        ) : (
          <View className="min-h-[84px] flex-row items-center justify-evenly">
            <IconButton
              icon={Images}
              label={t("pictures.choosePhoto")}
              className="size-[52px]"
              disabled={isBusy}
              onPress={review.pickPhoto}
            />
            <ShutterButton
              isBusy={isBusy}
              disabled={status !== "ready"}
              onPress={() => cameraRef.current && review.takePhoto(cameraRef.current)}
            />
            <IconButton
              icon={SwitchCamera}
              label={t(facing === "back" ? "camera.useFront" : "camera.useBack")}
              className="size-[52px]"
              disabled={isBusy}
              onPress={() => setFacing(facing === "back" ? "front" : "back")}
            />
          </View>
        )}
      </View>
    </View>
  )
}
