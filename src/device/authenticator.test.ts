import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from "expo-local-authentication"

import { createAuthenticator } from "./authenticator"

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}))

const PROMPT = { message: "Unlock", cancelLabel: "Cancel" }

function authenticateWithError(error: LocalAuthenticationError, level: SecurityLevel) {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error })
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level)
  return createAuthenticator().authenticate(PROMPT)
}

test("prompts with the passcode fallback", async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true })

  expect(await createAuthenticator().authenticate(PROMPT)).toBe("success")
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: "Unlock", disableDeviceFallback: false })
  )
})

test.each(["user_cancel", "system_cancel", "app_cancel"] as const)(
  "%s is a cancellation",
  async error => {
    expect(await authenticateWithError(error, SecurityLevel.SECRET)).toBe("cancelled")
  }
)

test.each(["passcode_not_set", "not_enrolled"] as const)(
  "%s on a device without security means no passcode",
  async error => {
    expect(await authenticateWithError(error, SecurityLevel.NONE)).toBe("noPasscode")
  }
)

test("not_enrolled on a device with a passcode is a failure", async () => {
  expect(await authenticateWithError("not_enrolled", SecurityLevel.SECRET)).toBe("failed")
})

test.each(["lockout", "not_available", "authentication_failed", "unknown"] as const)(
  "%s is a failure even when the enrolled level is NONE",
  async error => {
    expect(await authenticateWithError(error, SecurityLevel.NONE)).toBe("failed")
  }
)
