import { fireEvent, screen } from "@testing-library/react-native"
import { delay } from "es-toolkit/promise"

import { readRecords } from "@/lib/records/access"
import { advanceTime, press, renderApp, typeInto } from "@test/support/renderApp"
import { listStoredNames } from "@test/support/seed"

const COMMIT_DELAY_MS = 5000

test("after Save & add next, Return also opens the next person", async () => {
  await renderApp()
  await press("Add someone")
  await typeInto("Name", "Ana")
  await press("Save & add next")
  await typeInto("Name", "Ben")
  await fireEvent(screen.getByLabelText("Name"), "submitEditing")
  await advanceTime()

  expect(screen.getByText("Saved Ben")).toBeOnTheScreen()
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("")
})

test("text typed while a save is committing starts the next name", async () => {
  const services = await renderApp()
  await press("Add someone")
  await typeInto("Name", "Mary  Ann ")
  void readRecords(services, () => delay(COMMIT_DELAY_MS))
  await press("Save & add next")
  await typeInto("Name", "Mary  Ann Be")
  await advanceTime(COMMIT_DELAY_MS)

  expect(await listStoredNames(services)).toEqual(["Mary Ann"])
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Be")
})

test("a keystroke that missed the clearing of the field starts the next name", async () => {
  await renderApp()
  await press("Add someone")
  await typeInto("Name", "Ana")
  await press("Save & add next")
  await typeInto("Name", "AnaB")

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("B")
})
