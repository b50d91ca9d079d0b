import { delay } from "es-toolkit/promise"

import type { LanguageModel } from "@/services/languageModel"

/** Unavailable by default, like most phones. */
export class FakeLanguageModel implements LanguageModel {
  isInstalled = false
  delayMs = 0
  /** Answers a request. It may throw, as the model does when it refuses one. */
  respond = (_prompt: string) => ""
  readonly requests: { instructions: string; prompt: string }[] = []

  async isAvailable() {
    return this.isInstalled
  }

  async generateText(instructions: string, prompt: string) {
    this.requests.push({ instructions, prompt })
    if (this.delayMs > 0) await delay(this.delayMs)
    return this.respond(prompt)
  }
}
