import type { Haptics } from "@/services/haptics"

export class FakeHaptics implements Haptics {
  readonly played: string[] = []

  play(feedback: string) {
    this.played.push(feedback)
  }
}
