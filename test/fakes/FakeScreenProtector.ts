import type { ScreenProtector } from "@/services/screenProtector"

export class FakeScreenProtector implements ScreenProtector {}
