import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture"
import { Platform } from "react-native"

import type { ScreenProtector } from "@/services/screenProtector"

const MAX_BLUR_INTENSITY = 1

export function createScreenProtector(): ScreenProtector {
  if (Platform.OS === "ios") {
    return {
      enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
      disable: () => disableAppSwitcherProtectionAsync(),
    }
  }
  // These set and clear FLAG_SECURE, which also blanks the preview in Recents.
  return { enable: () => preventScreenCaptureAsync(), disable: () => allowScreenCaptureAsync() }
}
