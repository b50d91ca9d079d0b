import { screen } from "@testing-library/react-native"
import { KeyboardEvents } from "react-native-keyboard-controller"

import { showToast } from "@/components/ui/toast/showToast"
import { createTestServices } from "@test/support/createTestServices"
import { press, renderApp, simulate, typeInto } from "@test/support/renderApp"
import { seedPerson } from "@test/support/seed"

const KEYBOARD_HEIGHT = 336

function emitKeyboardEvent(eventName: string) {
  return simulate(() => {
    for (const [name, listener] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
      if (name === eventName) listener({ height: KEYBOARD_HEIGHT })
    }
  })
}

async function openCaptureWithKeyboard() {
  await renderApp()
  await press("Add someone")
  await emitKeyboardEvent("keyboardWillShow")
  return screen.getByLabelText("Add someone")
}

test("a sheet rises above the keyboard", async () => {
  expect(await openCaptureWithKeyboard()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT })
})

test("a sheet drops as soon as the keyboard starts to hide", async () => {
  const sheet = await openCaptureWithKeyboard()
  await emitKeyboardEvent("keyboardWillHide")

  expect(sheet).toHaveStyle({ paddingBottom: 0 })
})

test("an empty search drops its picture, so that its button fits above the keyboard", async () => {
  const services = await createTestServices()
  await seedPerson(services, { name: "Ana" })
  await renderApp(services)
  await typeInto("Search", "Quentin")
  const queryBadge = () => screen.queryByText("HELLO", { includeHiddenElements: true })
  expect(queryBadge()).not.toBeNull()

  await emitKeyboardEvent("keyboardWillShow")

  expect(queryBadge()).toBeNull()
})

test("a toast rises above the keyboard", async () => {
  await renderApp()
  await press("More actions")
  await press("Add a list", "menuitem")
  await simulate(() => showToast({ message: "Not saved", isError: true }))

  await emitKeyboardEvent("keyboardWillShow")

  expect(screen.getByTestId("bottom-toast")).toHaveStyle({ marginBottom: KEYBOARD_HEIGHT + 12 })
})
