import type { CameraProvider } from "@/services/cameraProvider"

export class FakeCameraProvider implements CameraProvider {}
