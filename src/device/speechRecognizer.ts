import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio"
import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"
import { getLocales } from "expo-localization"
import {
  AudioEncodingAndroid,
  ExpoSpeechRecognitionModule as recognizer,
  type AudioSourceOptions,
} from "expo-speech-recognition"
import { Platform } from "react-native"

import type { Recording, SpeechRecognizer } from "@/services/speechRecognizer"

import { ensurePermission } from "./ensurePermission"

const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: "int16" }
const INT16_FULL_SCALE = 32_768
const MIN_LEVEL_DB = -100
const NO_SPEECH_ERRORS = ["no-speech", "speech-timeout"]

function getRecordingDirectory() {
  return new Directory(Paths.cache, "dictation")
}

/** The root mean square of 16-bit samples, in dBFS. */
function measureLevel(data: ArrayBuffer) {
  const samples = new Int16Array(data)
  if (samples.length === 0) return MIN_LEVEL_DB
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length
  return Math.max(MIN_LEVEL_DB, 20 * Math.log10(Math.sqrt(meanSquare) / INT16_FULL_SCALE))
}

/** `requiresOnDeviceRecognition` is silently ignored for any locale that this does not return. */
async function findOnDeviceLocale() {
  if (!recognizer.supportsOnDeviceRecognition()) return undefined
  // Empty below Android 13. On iOS it also lists the locales that need a server.
  const { installedLocales } = await recognizer.getSupportedLocales({})
  const { languageCode, regionCode } = getLocales()[0]
  const exactLocale = installedLocales.find(tag => tag === `${languageCode}-${regionCode}`)
  // The iOS support check covers only the default locale.
  if (Platform.OS === "ios") return exactLocale
  return exactLocale ?? installedLocales.find(tag => tag.startsWith(`${languageCode}-`))
}

function startRecognition(locale: string, audioSource: AudioSourceOptions) {
  const subscriptions: { remove(): void }[] = []
  let hasEnded = false

  const transcript = new Promise<string>((resolve, reject) => {
    // iOS 18 sends one final result for each part between pauses.
    const parts: string[] = []
    subscriptions.push(
      recognizer.addListener("result", ({ isFinal, results }) => {
        if (isFinal && results[0]) parts.push(results[0].transcript.trim())
      }),
      recognizer.addListener("error", ({ error, message }) => {
        if (NO_SPEECH_ERRORS.includes(error)) return
        reject(new Error(`Speech recognition failed with ${error}: ${message}`))
      }),
      recognizer.addListener("end", () => {
        hasEnded = true
        resolve(parts.filter((part, index) => part !== parts[index - 1]).join(" "))
      })
    )
    recognizer.start({ lang: locale, requiresOnDeviceRecognition: true, audioSource })
  })

  function stop() {
    for (const subscription of subscriptions) subscription.remove()
    if (!hasEnded) recognizer.abort()
  }

  return { transcript, stop }
}

async function startRecording(onLevel: (levelDb: number) => void): Promise<Recording> {
  const locale = await findOnDeviceLocale()
  if (!locale) throw new Error("No locale supports on-device speech recognition")

  const directory = getRecordingDirectory()
  directory.create({ idempotent: true })
  const file = new File(directory, `${randomUUID()}.wav`)
  const stream = new AudioModule.AudioStream(STREAM_OPTIONS)
  const levels = stream.addListener("audioStreamBuffer", ({ data }) => onLevel(measureLevel(data)))
  let recognition: ReturnType<typeof startRecognition> | undefined
  let isDisposed = false

  function dispose() {
    if (isDisposed) return
    isDisposed = true
    recognition?.stop()
    levels.remove()
    stream.stop()
    stream.release()
    if (file.exists) file.delete()
  }

  try {
    await stream.start()
    await stream.startFileRecordingAsync({ uri: file.uri, format: "wav" })
  } catch (error) {
    dispose()
    throw error
  }

  return {
    dispose,
    async transcribe() {
      // The hardware may deliver another rate than the requested one.
      const { sampleRate, channels } = await stream.stopFileRecordingAsync()
      if (isDisposed) return ""
      stream.stop()
      recognition = startRecognition(locale, {
        uri: file.uri,
        sampleRate,
        audioChannels: channels,
        audioEncoding: AudioEncodingAndroid.ENCODING_PCM_16BIT,
      })
      return recognition.transcript
    },
  }
}

/** A recording outlives its dictation only when the process dies. */
function removeOrphanedRecordings() {
  try {
    const directory = getRecordingDirectory()
    if (directory.exists) directory.delete()
  } catch (error) {
    console.warn("Failed to remove orphaned recordings", error)
  }
}

export function createSpeechRecognizer(): SpeechRecognizer {
  removeOrphanedRecordings()
  return {
    isAvailable: async () => (await findOnDeviceLocale()) !== undefined,
    // The speech recognition permission of iOS is never requested: only Apple's servers need it.
    requestPermission: () =>
      ensurePermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    startRecording,
  }
}
