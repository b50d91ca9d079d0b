import { Camera, CameraView } from "expo-camera"
import { useImperativeHandle, useRef } from "react"
import { StyleSheet } from "react-native"

import type { CameraPreviewProps, CameraProvider } from "@/services/cameraProvider"

import { ensurePermission } from "./ensurePermission"

function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null)

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await viewRef.current?.takePictureAsync({ exif: false })
      if (!photo) throw new Error("CameraView returned no photo")
      return photo.uri
    },
  }))

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(message)}
    />
  )
}

export function createCameraProvider(): CameraProvider {
  return {
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: () =>
      ensurePermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
    Preview: CameraPreview,
  }
}
