import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { useServices } from "@/hooks/useServices"
import { pickLibraryPhoto } from "@/lib/images/libraryPhotos"
import { storePhoto, type PictureTarget } from "@/lib/images/pictures"
import { removeUnusedImages } from "@/lib/images/removeUnusedImages"
import type { CameraHandle } from "@/services/cameraProvider"

/** Holds a new photo until the user keeps it or not. One that is not kept is deleted. */
export function usePhotoReview(target: PictureTarget, onAssigned: () => void) {
  const { t } = useTranslation()
  const services = useServices()
  const [fileName, setFileName] = useState<string | null>(null)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const [isBusy, setIsBusy] = useState(false)
  const isTaskRunning = useRef(false)
  const isMounted = useRef(false)

  useEffect(() => {
    isMounted.current = true
    return () => {
      isMounted.current = false
    }
  }, [])

  // A kept photo has an owner by then, so it stays.
  useEffect(() => () => void removeUnusedImages(services, [fileName]), [fileName, services])

  async function runTask(task: () => Promise<void>, failureMessage: string) {
    if (isTaskRunning.current) return
    isTaskRunning.current = true
    setIsBusy(true)
    setErrorMessage(null)
    await task().catch((error: unknown) => {
      console.warn("Failed to add a photo", error)
      setErrorMessage(failureMessage)
    })
    isTaskRunning.current = false
    setIsBusy(false)
  }

  async function reviewPhoto(newFileName: string | null) {
    if (isMounted.current) setFileName(newFileName)
    else await removeUnusedImages(services, [newFileName])
  }

  function takePhoto(camera: CameraHandle) {
    return runTask(async () => {
      services.haptics.play("tap")
      await reviewPhoto(await storePhoto(services, await camera.takePhoto()))
    }, t("camera.captureFailed"))
  }

  function pickPhoto() {
    return runTask(
      async () => reviewPhoto(await pickLibraryPhoto(services, target.ownerId)),
      t("pictures.photoFailed")
    )
  }

  function keepPhoto(keptFileName: string) {
    return runTask(async () => {
      await target.assign(keptFileName)
      services.haptics.play("success")
      if (!isMounted.current) return
      setFileName(null)
      onAssigned()
    }, t("common.saveFailed"))
  }

  function discardPhoto() {
    setFileName(null)
    setErrorMessage(null)
  }

  return { fileName, errorMessage, isBusy, takePhoto, pickPhoto, keepPhoto, discardPhoto }
}

export type PhotoReview = ReturnType<typeof usePhotoReview>
