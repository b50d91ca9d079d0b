import { EventEmitter } from "node:events"

import { delay } from "es-toolkit/promise"
import { Directory, File, Paths } from "expo-file-system"
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition"
import { Platform } from "react-native"

import { createSpeechRecognizer } from "./speechRecognizer"

// expo-file-system runs on its own in-memory mock.

const events = new EventEmitter()

function addListener(eventName: string, listener: (event: unknown) => void) {
  events.on(eventName, listener)
  return { remove: () => events.off(eventName, listener) }
}

const mockStream = {
  addListener,
  start: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
  startFileRecordingAsync: ({ uri }: { uri: string }) => new File(uri).write("audio"),
  stopFileRecordingAsync: async () => ({ sampleRate: 48_000, channels: 1 }),
}

jest.mock("expo-audio", () => ({
  AudioModule: { AudioStream: jest.fn(() => mockStream) },
  getRecordingPermissionsAsync: async () => ({ status: "undetermined" }),
  requestRecordingPermissionsAsync: async () => ({ status: "denied" }),
}))
jest.mock("expo-crypto", () => ({ randomUUID: () => "recording" }))
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "GB" }],
}))
jest.mock("expo-speech-recognition", () => ({
  AudioEncodingAndroid: { ENCODING_PCM_16BIT: 2 },
  ExpoSpeechRecognitionModule: {},
}))

const recognizer = Object.assign(ExpoSpeechRecognitionModule, {
  addListener,
  start: jest.fn(),
  abort: jest.fn(),
  supportsOnDeviceRecognition: jest.fn(),
  getSupportedLocales: jest.fn(),
})

const directory = new Directory(Paths.cache, "dictation")

async function startTranscription() {
  const recording = await createSpeechRecognizer().startRecording(() => {})
  const transcript = recording.transcribe()
  await delay(0)
  return { recording, transcript }
}

function emitResult(transcript: string, isFinal: boolean) {
  events.emit("result", { isFinal, results: [{ transcript }] })
}

beforeEach(() => {
  jest.restoreAllMocks()
  jest.clearAllMocks()
  events.removeAllListeners()
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true)
  recognizer.getSupportedLocales.mockResolvedValue({ installedLocales: ["en-US", "en-GB"] })
})

test.each([
  ["ios", true, ["en-GB"], true],
  ["ios", true, ["en-US"], false],
  ["ios", false, ["en-GB"], false],
  ["android", true, ["en-US"], true],
  ["android", true, ["de-DE"], false],
  ["android", true, [], false],
] as const)(
  "on %s with on-device support %s and locales %j, availability for en-GB is %s",
  async (platform, hasSupport, installedLocales, isExpected) => {
    jest.replaceProperty(Platform, "OS", platform)
    recognizer.supportsOnDeviceRecognition.mockReturnValue(hasSupport)
    recognizer.getSupportedLocales.mockResolvedValue({ installedLocales })

    expect(await createSpeechRecognizer().isAvailable()).toBe(isExpected)
  }
)

test("without on-device support the microphone does not start", async () => {
  recognizer.supportsOnDeviceRecognition.mockReturnValue(false)

  await expect(createSpeechRecognizer().startRecording(() => {})).rejects.toThrow("on-device")
  expect(mockStream.start).not.toHaveBeenCalled()
})

test("the permission is the microphone's", async () => {
  expect(await createSpeechRecognizer().requestPermission()).toBe("denied")
})

test.each([
  [[16_384, -16_384], -6],
  [[0, 0], -100],
  [[], -100],
])("samples %j have a level of %i dBFS", async (samples, expectedLevelDb) => {
  const onLevel = jest.fn()
  await createSpeechRecognizer().startRecording(onLevel)
  events.emit("audioStreamBuffer", { data: new Int16Array(samples).buffer })

  expect(onLevel).toHaveBeenCalledWith(expect.closeTo(expectedLevelDb, 0))
})

test("the file is transcribed on the device at its actual sample rate", async () => {
  await startTranscription()

  expect(recognizer.start).toHaveBeenCalledWith({
    lang: "en-GB",
    requiresOnDeviceRecognition: true,
    audioSource: {
      uri: new File(directory, "recording.wav").uri,
      sampleRate: 48_000,
      audioChannels: 1,
      audioEncoding: 2,
    },
  })
})

test("the transcript joins the distinct final results", async () => {
  const { transcript } = await startTranscription()
  emitResult("This", false)
  emitResult("This is", true)
  emitResult(" Dana", true)
  emitResult(" Dana", true)
  events.emit("end")

  expect(await transcript).toBe("This is Dana")
})

test("no speech gives an empty transcript", async () => {
  const { transcript } = await startTranscription()
  events.emit("error", { error: "no-speech", message: "No speech" })
  events.emit("end")

  expect(await transcript).toBe("")
})

test("any other error rejects", async () => {
  const { transcript } = await startTranscription()
  events.emit("error", { error: "busy", message: "Busy" })

  await expect(transcript).rejects.toThrow("busy")
})

test("dispose deletes the file", async () => {
  const { recording } = await startTranscription()
  expect(directory.list()).toHaveLength(1)
  recording.dispose()

  expect(directory.list()).toEqual([])
})

test("dispose aborts a running recognition and removes every listener", async () => {
  const { recording } = await startTranscription()
  recording.dispose()

  expect(recognizer.abort).toHaveBeenCalledTimes(1)
  expect(events.eventNames()).toEqual([])
})

test("a stream that fails to start is released", async () => {
  mockStream.start.mockRejectedValueOnce(new Error("In use"))

  await expect(createSpeechRecognizer().startRecording(() => {})).rejects.toThrow("In use")
  expect(mockStream.release).toHaveBeenCalledTimes(1)
})

test("a recording left by a crash is deleted at launch", async () => {
  await createSpeechRecognizer().startRecording(() => {})
  createSpeechRecognizer()

  expect(directory.exists).toBe(false)
})
