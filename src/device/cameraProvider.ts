import type { CameraProvider } from "@/services/cameraProvider"

export function createCameraProvider(): CameraProvider {
  throw new Error("Not implemented")
}
