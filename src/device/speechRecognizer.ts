import type { SpeechRecognizer } from "@/services/speechRecognizer"

export function createSpeechRecognizer(): SpeechRecognizer {
  throw new Error("Not implemented")
}
