import type { ComponentType, Ref } from "react"

import type { PermissionStatus } from "./types"

export type CameraFacing = "back" | "front"

export type CameraHandle = {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>
}

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>
  facing: CameraFacing
  /** `takePhoto` rejects before this is called. */
  onReady: () => void
  onError: (message: string) => void
}

export interface CameraProvider {
  getPermission(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
  /** Fills its parent. The camera runs while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>
}
