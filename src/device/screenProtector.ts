import type { ScreenProtector } from "@/services/screenProtector"

export function createScreenProtector(): ScreenProtector {
  throw new Error("Not implemented")
}
