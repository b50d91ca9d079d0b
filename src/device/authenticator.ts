import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from "expo-local-authentication"

import type { Authenticator } from "@/services/authenticator"

const CANCEL_ERRORS: LocalAuthenticationError[] = ["user_cancel", "system_cancel", "app_cancel"]

async function isMissingPasscode(error: LocalAuthenticationError) {
  if (error === "passcode_not_set") return true
  // Android reports a missing passcode as "not_enrolled", which on iOS means only no biometrics.
  return error === "not_enrolled" && (await getEnrolledLevelAsync()) === SecurityLevel.NONE
}

export function createAuthenticator(): Authenticator {
  return {
    async authenticate({ message, cancelLabel }) {
      const result = await authenticateAsync({
        promptMessage: message,
        cancelLabel,
        disableDeviceFallback: false,
        // Otherwise Android asks for a tap after it has recognised a face.
        requireConfirmation: false,
      })
      if (result.success) return "success"
      if (CANCEL_ERRORS.includes(result.error)) return "cancelled"
      return (await isMissingPasscode(result.error)) ? "noPasscode" : "failed"
    },
  }
}
