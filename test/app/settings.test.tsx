import { screen } from "@testing-library/react-native"
import { Uniwind } from "uniwind"

import { i18n } from "@/lib/i18n"
import type { Settings } from "@/lib/settings/schema"
import { updateSettings, useSettingsStore } from "@/lib/settings/store"
import { createTestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  leaveAndReturn,
  openTab,
  press,
  renderApp,
  restartApp,
} from "@test/support/renderApp"
import { listStored, seedPerson } from "@test/support/seed"

async function openSettings(settings: Partial<Settings> = {}) {
  const services = await createTestServices()
  await seedPerson(services, { name: "Dana" })
  await updateSettings(services, settings)
  await renderApp(services)
  await openTab("Settings")
  return services
}

function getSwitch(name: string) {
  return screen.getByRole("switch", { name })
}

afterEach(() => jest.restoreAllMocks())

describe("the app lock switch", () => {
  test("turning it on also hides details in notifications", async () => {
    await openSettings({ hideOnLockScreen: false })
    await press("App lock", "switch")

    expect(getSwitch("App lock")).toBeChecked()
    expect(getSwitch("Hide details in notifications")).toBeChecked()
  })

  test("the app switcher is protected only while it is on", async () => {
    const { screenProtector } = await openSettings()
    await press("App lock", "switch")
    expect(screenProtector.isEnabled).toBe(true)

    await press("App lock", "switch")
    expect(screenProtector.isEnabled).toBe(false)
  })

  test.each([
    [false, "cancelled"],
    [false, "failed"],
    [true, "cancelled"],
    [true, "failed"],
  ] as const)("lockEnabled stays %s after a %s prompt", async (lockEnabled, result) => {
    const services = await openSettings({ lockEnabled })
    services.authenticator.result = result
    await press("App lock", "switch")

    expect(useSettingsStore.getState().lockEnabled).toBe(lockEnabled)
  })

  test("it cannot be turned on without a device passcode", async () => {
    const services = await openSettings()
    services.authenticator.result = "noPasscode"
    await press("App lock", "switch")
    expect(screen.getByText("Set a passcode first")).toBeOnTheScreen()

    await press("OK")
    expect(getSwitch("App lock")).not.toBeChecked()
  })

  test("it can be turned off after the passcode is removed", async () => {
    const services = await openSettings({ lockEnabled: true })
    services.authenticator.result = "noPasscode"
    await press("App lock", "switch")

    expect(getSwitch("App lock")).not.toBeChecked()
  })

  test("the watch list is offered only while it is on", async () => {
    await openSettings()
    expect(screen.queryByText("Show people on the watch")).toBeNull()

    await press("App lock", "switch")
    expect(getSwitch("Show people on the watch")).not.toBeChecked()
  })
})

describe("preferences", () => {
  test.each([
    ["Hide details in notifications", { hideOnLockScreen: false }],
    ["Show people on the watch", { shareWithWatchWhenLocked: true }],
    ["AI hooks", { aiHookEnabled: false }],
  ])("the switch %s stores %j", async (label, expectedSettings) => {
    const services = await openSettings({ lockEnabled: true })
    await press(label, "switch")
    await restartApp(services)

    expect(useSettingsStore.getState()).toMatchObject(expectedSettings)
  })

  test("a failed write is reported and leaves the switch unchanged", async () => {
    const services = await openSettings()
    jest.spyOn(console, "warn").mockImplementation(() => {})
    services.keyValueStore.isFull = true
    await press("AI hooks", "switch")

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen()
    expect(getSwitch("AI hooks")).toBeChecked()
  })

  test("choosing a theme applies it", async () => {
    await openSettings()
    const setTheme = jest.spyOn(Uniwind, "setTheme")
    await press("Theme, System")
    await press("Dark", "radio")

    expect(setTheme).toHaveBeenLastCalledWith("dark")
  })

  test("choosing a language applies it", async () => {
    await openSettings()
    await press("Language, System")
    await press("Deutsch", "radio")

    expect(i18n.language).toBe("de")
  })
})

describe("about", () => {
  test("the version is shown", async () => {
    const { host } = await openSettings()
    expect(screen.getByText(host.appVersion)).toBeOnTheScreen()
  })

  test("the privacy page says what the map and the geocoder receive", async () => {
    await openSettings()
    await press("Your privacy")

    expect(screen.getByText(/Google receives the area shown/)).toBeOnTheScreen()
    expect(screen.getByText(/its coordinates go to/)).toBeOnTheScreen()
  })
})

describe("Delete all data", () => {
  test("confirming empties People", async () => {
    await openSettings()
    await press("Delete all data")
    await press("Delete everything")
    await openTab("People")

    expect(screen.getByText(/Meet someone\?/)).toBeOnTheScreen()
  })

  test("confirming cancels the pending notifications", async () => {
    const services = await openSettings()
    services.notifier.permission.status = "granted"
    await leaveAndReturn(services)
    await advanceTime(1000)
    expect(await services.notifier.listPending()).not.toEqual([])

    await press("Delete all data")
    await press("Delete everything")
    await advanceTime(1000)
    expect(await services.notifier.listPending()).toEqual([])
  })

  test("cancelling deletes nothing", async () => {
    const services = await openSettings()
    await press("Delete all data")
    await press("Cancel")

    expect(await listStored(services, "people")).toHaveLength(1)
  })

  test("a failure is reported", async () => {
    const services = await openSettings()
    jest.spyOn(console, "warn").mockImplementation(() => {})
    services.database.failWrites()
    await press("Delete all data")
    await press("Delete everything")

    expect(screen.getByText(/Not everything could be deleted/)).toBeOnTheScreen()
  })
})
