import { screen } from "@testing-library/react-native"
import { BackHandler, Keyboard } from "react-native"

import { showToast } from "@/components/ui/toast/showToast"
import { requestRoute } from "@/lib/launch/routeRequests"
import { updateSettings } from "@/lib/settings/store"
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations"
import type { AuthenticationResult } from "@/services/authenticator"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { leaveAndReturn, press, renderApp, simulate, typeInto } from "@test/support/renderApp"
import { seedPerson } from "@test/support/seed"

const LOCKED_TITLE = "Namepeg is locked"

async function createLockedServices(promptResult: AuthenticationResult | null) {
  const services = await createTestServices()
  await seedPerson(services, { id: "dana", name: "Dana" })
  await updateSettings(services, { lockEnabled: true })
  services.authenticator.result = promptResult
  return services
}

async function launchWithLock(promptResult: AuthenticationResult | null) {
  return renderApp(await createLockedServices(promptResult))
}

/** Unlocks at launch. Every later prompt is cancelled. */
async function launchAndUnlock() {
  const services = await launchWithLock("success")
  services.authenticator.result = "cancelled"
  return services
}

async function retryWithSuccess(services: TestServices) {
  services.authenticator.result = "success"
  await press("Retry")
}

function expectLocked() {
  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen()
  expect(screen.queryByText("Dana")).toBeNull()
}

function expectUnlocked() {
  expect(screen.queryByText(LOCKED_TITLE)).toBeNull()
  expect(screen.getByText("Dana")).toBeVisible()
}

afterEach(() => jest.restoreAllMocks())

describe("at launch", () => {
  test("nothing personal is mounted while the prompt is open", async () => {
    await launchWithLock(null)

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen()
    expect(screen.queryByText("Dana", { includeHiddenElements: true })).toBeNull()
  })

  test("a successful prompt opens People", async () => {
    await launchWithLock("success")
    expectUnlocked()
  })

  test.each(["cancelled", "failed"] as const)("a %s prompt offers Retry", async result => {
    const services = await launchWithLock(result)
    expectLocked()

    await retryWithSuccess(services)
    expectUnlocked()
  })

  test("an authenticator error keeps the app locked", async () => {
    const services = await createLockedServices("success")
    jest.spyOn(console, "warn").mockImplementation(() => {})
    jest.spyOn(services.authenticator, "authenticate").mockRejectedValue(new Error("No activity"))
    await renderApp(services)

    expectLocked()
  })

  test("with the passcode removed, the app says so and opens", async () => {
    await launchWithLock("noPasscode")

    expect(screen.getByText(/has no passcode/)).toBeOnTheScreen()
    expectUnlocked()
  })

  test("a launch in the background prompts once the app is active", async () => {
    const services = await createLockedServices("success")
    services.appState.setStatus("background")
    await renderApp(services)
    expect(services.authenticator.prompts).toHaveLength(0)

    await simulate(() => services.appState.setStatus("active"))
    expectUnlocked()
  })

  test.each([
    ["success", expectUnlocked],
    ["cancelled", expectLocked],
  ] as const)("a slow passcode entry ending in %s prompts once", async (result, expectState) => {
    const services = await launchWithLock(null)
    await simulate(() => services.appState.setStatus("background"))
    await simulate(() => services.clock.advance(2 * MINUTE_MS))
    await simulate(() => services.authenticator.answerPrompt(result))
    await simulate(() => services.appState.setStatus("active"))

    expect(services.authenticator.prompts).toHaveLength(1)
    expectState()
  })
})

describe("on return from the background", () => {
  test("59 s does not lock", async () => {
    await leaveAndReturn(await launchAndUnlock(), 59_000)
    expectUnlocked()
  })

  test("60 s locks and prompts", async () => {
    const services = await launchAndUnlock()
    await leaveAndReturn(services, 60_000)

    expectLocked()
    expect(services.authenticator.prompts).toHaveLength(2)
  })

  test("setting the clock back does not avoid the lock", async () => {
    const services = await launchAndUnlock()
    const leftAt = services.clock.getNow()
    await simulate(() => services.appState.setStatus("background"))
    await simulate(() => {
      services.clock.advance(HOUR_MS)
      services.clock.setNow(leftAt + 5000)
      services.appState.setStatus("active")
    })

    expectLocked()
  })

  test("a short absence does not open a locked app", async () => {
    await leaveAndReturn(await launchWithLock("cancelled"), 1000)
    expectLocked()
  })

  test("with the lock off, nothing prompts", async () => {
    const services = await renderApp()
    await leaveAndReturn(services, HOUR_MS)

    expect(screen.queryByText(LOCKED_TITLE)).toBeNull()
    expect(services.authenticator.prompts).toHaveLength(0)
  })
})

describe("while locked", () => {
  test("the content is hidden as soon as the app is in the background", async () => {
    const services = await launchAndUnlock()
    await simulate(() => services.appState.setStatus("background"))

    expect(screen.queryByText("Dana")).toBeNull()
    expect(screen.getByText("Dana", { includeHiddenElements: true })).not.toBeVisible()
  })

  test("an open sheet is hidden, and returns with its input", async () => {
    const services = await launchAndUnlock()
    await press("Add someone")
    await typeInto("Name", "Marguerite")
    await leaveAndReturn(services, MINUTE_MS)
    expect(screen.queryByLabelText("Name")).toBeNull()

    await retryWithSuccess(services)
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Marguerite")
  })

  test("a toast is hidden", async () => {
    const services = await launchAndUnlock()
    await simulate(() => showToast({ message: "Saved Teo" }))
    await leaveAndReturn(services, MINUTE_MS)

    expect(screen.getByText("Saved Teo", { includeHiddenElements: true })).not.toBeVisible()
  })

  test("the keyboard is dismissed", async () => {
    const services = await launchAndUnlock()
    const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear()
    await leaveAndReturn(services, MINUTE_MS)

    expect(dismiss).toHaveBeenCalled()
  })

  test("the back button leaves the app instead of closing a hidden sheet", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener")
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {})
    const services = await launchAndUnlock()
    await press("Add someone")
    await leaveAndReturn(services, MINUTE_MS)

    // Android calls the newest handler first, and stops when it returns true.
    const newestHandler = addListener.mock.lastCall?.[1] as () => boolean
    expect(newestHandler()).toBe(true)
    expect(exitApp).toHaveBeenCalledTimes(1)
  })
})

describe("a route request while locked", () => {
  test("a launch link opens Capture after unlock", async () => {
    const services = await createLockedServices("cancelled")
    services.links.initialUrl = "namepeg://capture"
    await renderApp(services)
    await retryWithSuccess(services)

    expect(screen.getByLabelText("Name")).toBeOnTheScreen()
  })

  test("a link before the first unlock opens Capture after it", async () => {
    const services = await launchWithLock("cancelled")
    await simulate(() => services.links.openUrl("namepeg://capture"))
    await retryWithSuccess(services)

    expect(screen.getByLabelText("Name")).toBeOnTheScreen()
  })

  test("a link that arrives just before the app is active waits for the unlock", async () => {
    const services = await launchAndUnlock()
    await simulate(() => services.appState.setStatus("background"))
    await simulate(() => services.links.openUrl("namepeg://capture"))
    await leaveAndReturn(services, MINUTE_MS)
    expect(screen.queryByLabelText("Name", { includeHiddenElements: true })).toBeNull()

    await retryWithSuccess(services)
    expect(screen.getByLabelText("Name")).toBeOnTheScreen()
  })

  test("a notification tap opens the person after unlock", async () => {
    const services = await launchWithLock("cancelled")
    await simulate(() => requestRoute({ type: "person", personId: "dana" }))
    await retryWithSuccess(services)

    expect(screen.getByRole("button", { name: "More actions for Dana" })).toBeOnTheScreen()
  })
})
