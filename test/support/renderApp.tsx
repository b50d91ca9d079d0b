import { act, fireEvent, render, screen, within } from "@testing-library/react-native"
import { Platform } from "react-native"

import { App } from "@/App"
import { FakeDatabase } from "@test/fakes/FakeDatabase"
import { resetAllStores } from "@test/setup/resetAllStores"

import { createTestServices, type TestServices } from "./createTestServices"

/** Long enough for promises, sheet animations and navigation to finish. */
const SETTLE_DURATION_MS = 300

/** Every whole-app test starts on a Wednesday, at 10:00 in the test's time zone. */
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 13, 10) })
})

/** Lets `durationMs` pass, firing timers and flushing promises. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0))
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Runs something that happens outside the UI, such as a system event, and lets the app react. */
export async function simulate(action: () => unknown) {
  await act(async () => void (await action()))
  await advanceTime()
}

/** Launches the app on whatever `services` have stored. By default that is a fresh install. */
export async function renderApp(existingServices?: TestServices) {
  const services = existingServices ?? (await createTestServices())
  resetAllStores()
  await render(<App services={services} />)
  await advanceTime()
  return services
}

/** Kills the process and launches again. Only what was stored survives. */
export async function restartApp(services: TestServices) {
  await screen.unmount()
  jest.clearAllTimers()
  services.database = await FakeDatabase.open(services.database.exportBytes())
  return renderApp(services)
}

/** iOS has no trait for a tab or a menu item, so both are buttons there. */
function toPlatformRole(role: string) {
  return Platform.OS === "ios" && ["tab", "menuitem"].includes(role) ? "button" : role
}

export async function press(name: string | RegExp, role = "button") {
  await fireEvent.press(screen.getByRole(toPlatformRole(role), { name }))
  await advanceTime()
}

export async function typeInto(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

export function getTab(name: string | RegExp) {
  return within(screen.getByTestId("tabBar")).getByRole(toPlatformRole("tab"), { name })
}

export async function openTab(label: string) {
  await fireEvent.press(getTab(new RegExp(`^${label}`)))
  await advanceTime()
}

/** Opens the row whose name is `name`. */
export async function openPerson(name: string) {
  await fireEvent.press(screen.getByText(name))
  await advanceTime()
}

/** Opens Capture, types `name` and presses Save. */
export async function capturePerson(name: string) {
  await press("Add someone")
  await typeInto("Name", name)
  await press("Save")
}

export async function leaveAndReturn(services: TestServices, durationMs = 0) {
  await act(async () => services.appState.setStatus("background"))
  await simulate(() => {
    services.clock.advance(durationMs)
    services.appState.setStatus("active")
  })
}

/** The texts that match `pattern`, top to bottom. FlashList recycles rows, so tree order differs. */
export function getListedTexts(pattern: RegExp) {
  const rows = screen.getAllByText(pattern).map(text => {
    let cell = text.parent
    while (cell && cell.props.index === undefined) cell = cell.parent
    return { text: String(text.props.children), index: Number(cell?.props.index) }
  })
  return rows.sort((first, second) => first.index - second.index).map(row => row.text)
}
