import type { PermissionStatus } from "@/services/types"

/** A system permission. A prompt appears only while the status is "undetermined". */
export class FakePermission {
  status: PermissionStatus = "undetermined"
  /** The user's answer to the prompt. "none" leaves it open. */
  answer: "granted" | "denied" | "none" = "granted"
  promptCount = 0

  async request() {
    if (this.status !== "undetermined") return this.status
    this.promptCount += 1
    if (this.answer === "none") return new Promise<never>(() => {})
    this.status = this.answer
    return this.status
  }
}
