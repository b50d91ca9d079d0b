import type { Authenticator } from "@/services/authenticator"

export class FakeAuthenticator implements Authenticator {}
