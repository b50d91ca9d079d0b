import { withTimeout } from "es-toolkit/promise/withTimeout"

import type { Services } from "@/services"

import { createSilenceDetector } from "./silenceDetector"

export const MAX_RECORDING_DURATION_MS = 8000
export const RECOGNIZER_TIMEOUT_MS = 10_000

type DictationResult =
  | { type: "transcribed"; transcript: string }
  | { type: "unavailable" | "denied" | "failed" | "cancelled" }

type DictationOptions = {
  /** Ends the recording and transcribes it. */
  stopSignal: AbortSignal
  /** Ends the dictation without a transcript. */
  cancelSignal: AbortSignal
  onPhase: (phase: "listening" | "transcribing") => void
  onLevel: (levelDb: number) => void
}

const CANCELLED: DictationResult = { type: "cancelled" }

function waitForAbort(signal: AbortSignal) {
  return new Promise<void>(resolve => {
    if (signal.aborted) resolve()
    else signal.addEventListener("abort", () => resolve())
  })
}

async function recordAndTranscribe(
  { speechRecognizer, clock }: Services,
  { stopSignal, cancelSignal, onPhase, onLevel }: DictationOptions
): Promise<DictationResult> {
  const hasSpeechEnded = createSilenceDetector()
  const autoStop = new AbortController()
  const recording = await speechRecognizer.startRecording(levelDb => {
    onLevel(levelDb)
    if (hasSpeechEnded(levelDb, clock.getMonotonicMs())) autoStop.abort()
  })
  const timer = setTimeout(() => autoStop.abort(), MAX_RECORDING_DURATION_MS)

  try {
    if (cancelSignal.aborted) return CANCELLED
    onPhase("listening")
    await Promise.race([stopSignal, cancelSignal, autoStop.signal].map(waitForAbort))
    if (cancelSignal.aborted) return CANCELLED
    onPhase("transcribing")
    const transcript = await Promise.race([
      withTimeout(() => recording.transcribe(), RECOGNIZER_TIMEOUT_MS),
      waitForAbort(cancelSignal),
    ])
    return transcript === undefined ? CANCELLED : { type: "transcribed", transcript }
  } finally {
    clearTimeout(timer)
    recording.dispose()
  }
}

/**
 * Records until the speaker pauses, and transcribes on the device. Never rejects, and deletes the
 * recording before it resolves.
 */
export async function dictate(
  services: Services,
  options: DictationOptions
): Promise<DictationResult> {
  const { speechRecognizer } = services
  try {
    const isAvailable = await withTimeout(
      () => speechRecognizer.isAvailable(),
      RECOGNIZER_TIMEOUT_MS
    )
    if (!isAvailable) return { type: "unavailable" }
    if ((await speechRecognizer.requestPermission()) !== "granted") return { type: "denied" }
    if (options.cancelSignal.aborted) return CANCELLED
    return await recordAndTranscribe(services, options)
  } catch (error) {
    console.warn("Dictation failed", error)
    return { type: "failed" }
  }
}
