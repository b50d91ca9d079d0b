import type { PermissionStatus } from "./types"

export interface Recording {
  /** Stops the microphone and transcribes on the device. Resolves to "" when nothing was said. */
  transcribe(): Promise<string>
  /** Stops whatever still runs and deletes the audio file. Safe to call twice. */
  dispose(): void
}

export interface SpeechRecognizer {
  /** True only when speech can be transcribed without a network. */
  isAvailable(): Promise<boolean>
  requestPermission(): Promise<PermissionStatus>
  /** Calls `onLevel` about ten times a second with the loudness in dBFS, from -100 to 0. */
  startRecording(onLevel: (levelDb: number) => void): Promise<Recording>
}
