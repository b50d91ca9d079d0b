import { openOverlay } from "@/components/ui/overlay/overlayStore"

import { CaptureSheet, type CaptureOptions } from "./CaptureSheet"

export function openCapture(options: CaptureOptions = {}) {
  openOverlay(<CaptureSheet {...options} />, { exclusiveKey: "capture" })
}
