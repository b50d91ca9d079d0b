import { screen } from "@testing-library/react-native"

import { showToast, UNDO_DURATION_MS } from "@/components/ui/toast/showToast"
import { advanceTime, press, renderApp, simulate, typeInto } from "@test/support/renderApp"

const MESSAGE = "Hook saved"

async function showToastOverCapture() {
  await renderApp()
  await press("Add someone")
  await simulate(() => showToast({ message: MESSAGE, onUndo: async () => {} }))
}

function queryBottomToast() {
  return screen.queryByTestId("bottom-toast")
}

test("a toast is at the top while a sheet is open", async () => {
  await showToastOverCapture()

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen()
  expect(queryBottomToast()).toBeNull()
})

test("a toast moves to the bottom when the sheet closes", async () => {
  await showToastOverCapture()
  await press("Close")

  expect(queryBottomToast()).toHaveTextContent(new RegExp(MESSAGE))
})

test("a toast moves to the bottom when a screen covers the sheet", async () => {
  await showToastOverCapture()
  await typeInto("Name", "Dana")
  await press("More")
  await press("Add a sketch")

  expect(queryBottomToast()).toHaveTextContent(new RegExp(MESSAGE))
})

test("moving a toast does not extend its Undo", async () => {
  await showToastOverCapture()
  await advanceTime(UNDO_DURATION_MS / 2)
  await press("Close")
  await advanceTime(UNDO_DURATION_MS / 2)

  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull()
})
