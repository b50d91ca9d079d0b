import type { ScreenProtector } from "@/services/screenProtector"

export class FakeScreenProtector implements ScreenProtector {
  isEnabled = false

  async enable() {
    this.isEnabled = true
  }

  async disable() {
    this.isEnabled = false
  }
}
