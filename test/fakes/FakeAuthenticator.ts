import type {
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
} from "@/services/authenticator"

export class FakeAuthenticator implements Authenticator {
  /** The result of every prompt. Null leaves a prompt open until `answerPrompt`. */
  result: AuthenticationResult | null = "success"
  readonly prompts: AuthenticationPrompt[] = []
  private resolvePrompt: ((result: AuthenticationResult) => void) | null = null

  async authenticate(prompt: AuthenticationPrompt) {
    this.prompts.push(prompt)
    return (
      this.result ??
      new Promise<AuthenticationResult>(resolve => {
        this.resolvePrompt = resolve
      })
    )
  }

  answerPrompt(result: AuthenticationResult) {
    this.resolvePrompt?.(result)
  }
}
