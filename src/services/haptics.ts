export interface Haptics {
  play(feedback: "tap" | "success" | "warning"): void
}
