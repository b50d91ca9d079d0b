import { screen } from "@testing-library/react-native"

import { MAX_RECORDING_DURATION_MS, RECOGNIZER_TIMEOUT_MS } from "@/lib/dictation/dictate"
import type { FakeSpeechRecognizer } from "@test/fakes/FakeSpeechRecognizer"
import { advanceTime, leaveAndReturn, press, renderApp, typeInto } from "@test/support/renderApp"
import { listStored } from "@test/support/seed"

/** The default speech and the pause that ends it. */
const UTTERANCE_DURATION_MS = 2500

async function startDictation(fields: Partial<FakeSpeechRecognizer> = {}) {
  const services = await renderApp()
  Object.assign(services.speechRecognizer, fields)
  await press("Add by voice")
  return services
}

function getNameField() {
  return screen.getByLabelText("Name")
}

describe("dictation", () => {
  test("the tile's microphone opens Capture with a level meter", async () => {
    await startDictation()

    expect(screen.getByText("Listening…")).toBeOnTheScreen()
    expect(screen.getByTestId("level-meter", { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test("the field's microphone fills in the name after a pause", async () => {
    await renderApp()
    await press("Add someone")
    await press("Say the name")
    await advanceTime(UTTERANCE_DURATION_MS)

    expect(getNameField()).toHaveDisplayValue("Dana")
  })

  test("the recording is deleted afterwards", async () => {
    const { speechRecognizer } = await startDictation()
    await advanceTime(UTTERANCE_DURATION_MS)

    expect(speechRecognizer).toMatchObject({ startCount: 1, fileCount: 0 })
  })

  test("the name can be edited before saving", async () => {
    const services = await startDictation()
    await advanceTime(UTTERANCE_DURATION_MS)
    await typeInto("Name", "Dayna")
    await press("Save")

    expect(await listStored(services, "people")).toMatchObject([{ name: "Dayna" }])
  })

  test("Save & add next does not listen again", async () => {
    const { speechRecognizer } = await startDictation()
    await advanceTime(UTTERANCE_DURATION_MS)
    await press("Save & add next")

    expect(speechRecognizer.startCount).toBe(1)
  })

  test("Stop transcribes at once", async () => {
    await startDictation({ speechDurationMs: Infinity })
    await press("Stop listening")

    expect(getNameField()).toHaveDisplayValue("Dana")
  })

  test("continuous noise ends at the maximum duration", async () => {
    await startDictation({ speechDurationMs: Infinity })
    await advanceTime(MAX_RECORDING_DURATION_MS)

    expect(getNameField()).toHaveDisplayValue("Dana")
  })

  test("a late transcript does not overwrite typed text", async () => {
    await startDictation({ transcriptionDelayMs: 2000 })
    await press("Stop listening")
    await typeInto("Name", "Priya")
    await advanceTime(2000)

    expect(getNameField()).toHaveDisplayValue("Priya")
  })

  test("closing Capture deletes the recording", async () => {
    const { speechRecognizer } = await startDictation({ speechDurationMs: Infinity })
    await press("Close")

    expect(speechRecognizer.fileCount).toBe(0)
  })

  test("leaving the app deletes the recording", async () => {
    const services = await startDictation({ speechDurationMs: Infinity })
    await leaveAndReturn(services)

    expect(services.speechRecognizer.fileCount).toBe(0)
  })

  test("without on-device recognition it says so and records nothing", async () => {
    const { speechRecognizer } = await startDictation({ isOnDevice: false })

    expect(screen.getByText(/nothing was recorded/)).toBeOnTheScreen()
    expect(speechRecognizer).toMatchObject({ startCount: 0, permission: { promptCount: 0 } })
  })

  test("a denied microphone links to Settings", async () => {
    const services = await renderApp()
    services.speechRecognizer.permission.answer = "denied"
    await press("Add by voice")
    await press("Open Settings")

    expect(services.host.openSettingsCount).toBe(1)
  })

  test("hearing no name offers another try", async () => {
    const { speechRecognizer } = await startDictation({ transcript: "" })
    await advanceTime(UTTERANCE_DURATION_MS)
    speechRecognizer.transcript = "Her name is Inés"
    await press("Retry")
    await advanceTime(UTTERANCE_DURATION_MS)

    expect(getNameField()).toHaveDisplayValue("Inés")
  })

  test.each<[string, Partial<FakeSpeechRecognizer>]>([
    ["a busy microphone", { failure: "recording" }],
    ["a recognizer error", { failure: "transcription" }],
    ["a recognizer timeout", { transcriptionDelayMs: 2 * RECOGNIZER_TIMEOUT_MS }],
  ])("%s is reported and leaves no recording", async (_description, fields) => {
    jest.spyOn(console, "warn").mockImplementation(() => {})
    const { speechRecognizer } = await startDictation(fields)
    await advanceTime(UTTERANCE_DURATION_MS + RECOGNIZER_TIMEOUT_MS)

    expect(screen.getByText("Dictation didn’t work this time.")).toBeOnTheScreen()
    expect(speechRecognizer.fileCount).toBe(0)
  })
})
