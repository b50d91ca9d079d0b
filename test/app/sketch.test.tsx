import { screen } from "@testing-library/react-native"
import { NativeModules } from "react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { EXPORT_TIMEOUT_MS } from "@/components/sketch/exportPng"
import { getOnlyPerson, openSeededPerson } from "@test/support/openSeededPerson"
import { advanceTime, press, renderApp, simulate, typeInto } from "@test/support/renderApp"

type ExportCallback = (base64?: string) => void

const PNG_BASE64 = btoa("sketch")

/** Replaces the native half of `Svg.toDataURL`. */
function mockExport(respond: (callback: ExportCallback) => void) {
  NativeModules.RNSVGSvgViewModule.toDataURL = (
    _viewTag: number,
    _options: object,
    callback: ExportCallback
  ) => respond(callback)
}

beforeEach(() => mockExport(callback => callback(PNG_BASE64)))

function drawStroke() {
  return simulate(() =>
    fireGestureHandler(getByGestureTestId("sketch-gesture"), [
      { state: State.BEGAN, x: 10, y: 10 },
      { state: State.ACTIVE, x: 40, y: 60 },
      { state: State.ACTIVE, x: 90, y: 70 },
      { state: State.END, x: 90, y: 70 },
    ])
  )
}

async function startSketch() {
  const services = await openSeededPerson()
  await press("Add a sketch")
  await drawStroke()
  return services
}

function getDoneButton() {
  return screen.getByRole("button", { name: "Done" })
}

describe("sketch pad", () => {
  test("Done saves a PNG to the person", async () => {
    const services = await startSketch()
    await press("Done")

    const { sketchUri } = await getOnlyPerson(services)
    expect(sketchUri).toMatch(/\.png$/)
    expect([...services.imageStore.files]).toEqual([[sketchUri, PNG_BASE64]])
    expect(screen.getByRole("button", { name: "View sketch" })).toBeOnTheScreen()
  })

  test("a sketch drawn in Capture is saved with the person", async () => {
    const services = await renderApp()
    await press("Add someone")
    await typeInto("Name", "Dana")
    await press("More")
    await press("Add a sketch")
    await drawStroke()
    await press("Done")
    await press("Save")

    expect((await getOnlyPerson(services)).sketchUri).toMatch(/\.png$/)
  })

  test("a new sketch deletes the one that it replaces", async () => {
    const services = await openSeededPerson({ name: "Dana", sketchUri: "old.png" })
    await press("View sketch")
    await press("Replace")
    await drawStroke()
    await press("Done")

    expect([...services.imageStore.files.values()]).toEqual([PNG_BASE64])
  })

  test("undoing the only stroke leaves nothing to save", async () => {
    await startSketch()
    await press("Undo")

    expect(getDoneButton()).toBeDisabled()
  })

  test("Clear can be undone", async () => {
    await startSketch()
    await press("Clear")
    expect(getDoneButton()).toBeDisabled()
    await press("Undo")

    expect(getDoneButton()).toBeEnabled()
  })

  test("leaving with strokes asks first", async () => {
    await startSketch()
    await press("Back")
    await press("Keep editing")

    expect(getDoneButton()).toBeEnabled()
  })

  test("a discarded sketch is not saved", async () => {
    const services = await startSketch()
    await press("Back")
    await press("Discard")

    expect(screen.getByRole("button", { name: "Add a sketch" })).toBeOnTheScreen()
    expect(await services.imageStore.list()).toEqual([])
  })

  test.each<[string, (callback: ExportCallback) => void]>([
    ["gives no data", callback => callback(undefined)],
    ["never calls back", () => {}],
  ])("an export that %s is reported and keeps the strokes", async (_description, respond) => {
    jest.spyOn(console, "warn").mockImplementation(() => {})
    mockExport(respond)
    await startSketch()
    await press("Done")
    await advanceTime(EXPORT_TIMEOUT_MS)

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be saved/)
    expect(getDoneButton()).toBeEnabled()
  })
})
