import type { Authenticator } from "@/services/authenticator"

export function createAuthenticator(): Authenticator {
  throw new Error("Not implemented")
}
