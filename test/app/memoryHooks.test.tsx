import { screen } from "@testing-library/react-native"

import { MODEL_TIMEOUT_MS } from "@/lib/memoryHooks/modelHook"
import { updateSettings } from "@/lib/settings/store"
import type { FakeLanguageModel } from "@test/fakes/FakeLanguageModel"
import { getOnlyPerson, openSeededPerson } from "@test/support/openSeededPerson"
import {
  advanceTime,
  capturePerson,
  press,
  renderApp,
  simulate,
  typeInto,
} from "@test/support/renderApp"

const MODEL_HOOK = "Dana the Dazzling Diner"
const TEMPLATE_PATTERN = /^D\w+ Dana$/
const TEMPLATE_CAPTION = "From Namepeg’s word list"

async function requestModelHook(fields: Partial<FakeLanguageModel> = {}) {
  const services = await openSeededPerson({ name: "Dana", hook: "Green scarf" })
  Object.assign(services.languageModel, { isInstalled: true, respond: () => MODEL_HOOK }, fields)
  await press("Try an AI hook")
  return services
}

function refusePrompt(): never {
  throw new Error("The prompt was refused")
}

describe("AI hook", () => {
  test("it is offered after a save, with the locality", async () => {
    const services = await renderApp()
    await capturePerson("Dana")
    await press("Try an AI hook")
    await press("Accept")

    expect((await getOnlyPerson(services)).hook).toMatch(/^D\w+ Dana from Lisbon$/)
  })

  test("a suggestion is not saved by itself", async () => {
    const services = await requestModelHook()
    expect(screen.getByText(MODEL_HOOK)).toBeOnTheScreen()
    await press("Dismiss suggestion")

    expect((await getOnlyPerson(services)).hook).toBe("Green scarf")
  })

  test("Accept saves it as an AI hook", async () => {
    const services = await requestModelHook()
    await press("Accept")

    expect(await getOnlyPerson(services)).toMatchObject({ hook: MODEL_HOOK, hookSource: "ai" })
  })

  test("Undo brings back the hook that it replaced", async () => {
    const services = await requestModelHook()
    await press("Accept")
    await press("Undo")

    expect(await getOnlyPerson(services)).toMatchObject({
      hook: "Green scarf",
      hookSource: "manual",
    })
  })

  test("an edited suggestion is saved as a manual hook", async () => {
    const services = await renderApp()
    await capturePerson("Dana")
    await press("Try an AI hook")
    await press("Edit")
    await typeInto("Memory hook", "Dana the Diner")
    await press("Save")

    expect(await getOnlyPerson(services)).toMatchObject({
      hook: "Dana the Diner",
      hookSource: "manual",
    })
  })

  test("Retry gives another result although the model repeats itself", async () => {
    await requestModelHook()
    await press("Retry")

    expect(screen.getByText(TEMPLATE_PATTERN)).toBeOnTheScreen()
  })

  test("the model's result is credited to the model", async () => {
    await requestModelHook()

    expect(screen.getByText("Written by this device’s AI model")).toBeOnTheScreen()
  })

  test.each<[string, Partial<FakeLanguageModel>]>([
    ["is unavailable", { isInstalled: false }],
    ["refuses", { respond: refusePrompt }],
    ["omits the name", { respond: () => "Dazzling Diner" }],
    ["times out", { delayMs: 2 * MODEL_TIMEOUT_MS }],
  ])("when the model %s, the result is credited to the word list", async (_description, fields) => {
    jest.spyOn(console, "warn").mockImplementation(() => {})
    await requestModelHook(fields)
    await advanceTime(MODEL_TIMEOUT_MS)

    expect(screen.getByText(TEMPLATE_PATTERN)).toBeOnTheScreen()
    expect(screen.getByText(TEMPLATE_CAPTION)).toBeOnTheScreen()
  })

  test("a suggestion dismissed while pending does not appear later", async () => {
    await requestModelHook({ delayMs: 2000 })
    await press("Dismiss suggestion")
    await advanceTime(2000)

    expect(screen.queryByText(MODEL_HOOK)).toBeNull()
  })

  test("a failed save keeps the suggestion", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {})
    const services = await requestModelHook()
    jest.spyOn(services.database, "query").mockRejectedValueOnce(new Error("Disk I/O error"))
    await press("Accept")

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen()
    expect(screen.getByText(MODEL_HOOK)).toBeOnTheScreen()
  })

  test("the setting removes the offer from the person", async () => {
    const services = await openSeededPerson()
    await simulate(() => updateSettings(services, { aiHookEnabled: false }))

    expect(screen.queryByRole("button", { name: "Try an AI hook" })).toBeNull()
  })

  test("the setting removes the offer from Capture", async () => {
    const services = await renderApp()
    await simulate(() => updateSettings(services, { aiHookEnabled: false }))
    await capturePerson("Dana")

    expect(screen.getByText("Saved Dana")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Try an AI hook" })).toBeNull()
  })
})

test("the empty hook card opens the editor", async () => {
  const services = await openSeededPerson()
  await press(/^Add a memory hook/)
  await typeInto("Memory hook", "Restores tiles")
  await press("Save")

  expect((await getOnlyPerson(services)).hook).toBe("Restores tiles")
})
