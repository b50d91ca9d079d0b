/** "noPasscode" means that the device has no passcode, so nobody can be authenticated. */
export type AuthenticationResult = "success" | "cancelled" | "noPasscode" | "failed"

export type AuthenticationPrompt = { message: string; cancelLabel: string }

/** The system's biometric prompt, which falls back to the device passcode. */
export interface Authenticator {
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>
}
