import { delay } from "es-toolkit/promise"

import type { Recording, SpeechRecognizer } from "@/services/speechRecognizer"

import { FakePermission } from "./FakePermission"

const BUFFER_DURATION_MS = 100
const SPEECH_LEVELS_DB = [-30, -18, -14, -22, -16, -27, -20, -13, -24]
const NOISE_FLOOR_DB = -58

export class FakeSpeechRecognizer implements SpeechRecognizer {
  readonly permission = new FakePermission()
  isOnDevice = true
  transcript = "This is Dana."
  /** The duration of speech, after which the level drops to `NOISE_FLOOR_DB`. */
  speechDurationMs = 1000
  transcriptionDelayMs = 0
  failure: "none" | "recording" | "transcription" = "none"
  startCount = 0
  /** Recordings that have not been deleted. */
  fileCount = 0

  async isAvailable() {
    return this.isOnDevice
  }

  requestPermission() {
    return this.permission.request()
  }

  async startRecording(onLevel: (levelDb: number) => void): Promise<Recording> {
    if (this.failure === "recording") throw new Error("The microphone is in use")
    this.startCount += 1
    this.fileCount += 1
    let bufferIndex = 0
    let isDisposed = false
    const timer = setInterval(() => onLevel(this.getLevel(bufferIndex++)), BUFFER_DURATION_MS)

    return {
      transcribe: async () => {
        clearInterval(timer)
        if (this.transcriptionDelayMs > 0) await delay(this.transcriptionDelayMs)
        if (this.failure === "transcription") throw new Error("The recognizer is busy")
        return this.transcript
      },
      dispose: () => {
        clearInterval(timer)
        if (!isDisposed) this.fileCount -= 1
        isDisposed = true
      },
    }
  }

  private getLevel(bufferIndex: number) {
    if (bufferIndex * BUFFER_DURATION_MS >= this.speechDurationMs) return NOISE_FLOOR_DB
    return SPEECH_LEVELS_DB[bufferIndex % SPEECH_LEVELS_DB.length] ?? NOISE_FLOOR_DB
  }
}
