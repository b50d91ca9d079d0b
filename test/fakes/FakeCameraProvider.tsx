import { useEffect, useEffectEvent, useImperativeHandle } from "react"
import { Image, StyleSheet } from "react-native"

import type { CameraFacing, CameraPreviewProps, CameraProvider } from "@/services/cameraProvider"

import { FakePermission } from "./FakePermission"

export class FakeCameraProvider implements CameraProvider {
  readonly permission = new FakePermission()
  failure: "none" | "start" | "shutter" = "none"
  /** Returns the camera image, as a base64 data URI. */
  getFrame = (facing: CameraFacing) => `data:image/jpeg;base64,${btoa(`${facing} camera photo`)}`

  async getPermission() {
    return this.permission.status
  }

  requestPermission() {
    return this.permission.request()
  }

  readonly Preview = (props: CameraPreviewProps) => <FakeCameraPreview camera={this} {...props} />
}

function FakeCameraPreview({
  camera,
  ref,
  facing,
  onReady,
  onError,
}: CameraPreviewProps & { camera: FakeCameraProvider }) {
  const reportStart = useEffectEvent(() =>
    camera.failure === "start" ? onError("The camera is in use") : onReady()
  )
  useEffect(() => reportStart(), [])

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (camera.failure === "shutter") throw new Error("The camera could not take a photo")
      return camera.getFrame(facing)
    },
  }))

  return (
    <Image
      aria-hidden
      testID="camera-preview"
      source={{ uri: camera.getFrame(facing) }}
      style={StyleSheet.absoluteFill}
    />
  )
}
