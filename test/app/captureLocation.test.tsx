import { screen } from "@testing-library/react-native"

import { EMPTY_PLACE_DETAILS } from "@/lib/places/placeDetails"
import { CAFE_POSITION } from "@test/fakes/FakeLocationProvider"
import { createTestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  capturePerson,
  leaveAndReturn,
  press,
  renderApp,
  simulate,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedPerson } from "@test/support/seed"

const METRES_PER_LATITUDE_DEGREE = 111_195

async function getPlace(services) {
  return (await listStored(services, "places")).at(-1)
}

test("with permission denied, the person is saved with No location", async () => {
  const services = await renderApp()
  services.location.permission.answer = "denied"
  await capturePerson("Dana")
  await press("Done")

  expect(screen.getByRole("button", { name: /^Dana, No location/ })).toBeOnTheScreen()
})

test("Save does not wait for the permission prompt", async () => {
  const services = await renderApp()
  services.location.permission.answer = "none"
  await capturePerson("Dana")

  expect(await listStored(services, "people")).toHaveLength(1)
})

test("Locating… becomes No location after 10 seconds", async () => {
  const services = await renderApp()
  services.location.fixDelayMs = 120_000
  await press("Add someone")
  expect(screen.getByText("Locating…")).toBeOnTheScreen()
  await advanceTime(10_000)

  expect(screen.getByText("No location")).toBeOnTheScreen()
})

test.each([
  { fixDelayMs: 5000, expected: { lat: CAFE_POSITION.lat, label: "Café Lark" } },
  { fixDelayMs: 15_000, expected: { lat: CAFE_POSITION.lat, label: null } },
  { fixDelayMs: 61_000, expected: { lat: null, label: null } },
])(
  "a fix after $fixDelayMs ms gives the saved person $expected",
  async ({ fixDelayMs, expected }) => {
    const services = await renderApp()
    services.location.fixDelayMs = fixDelayMs
    await capturePerson("Dana")
    await advanceTime(fixDelayMs)

    expect(await getPlace(services)).toMatchObject(expected)
  }
)

test("a pin that the geocoder was too slow for is labelled on foreground", async () => {
  const services = await renderApp()
  services.placeLabeler.delayMs = 11_000
  await capturePerson("Dana")
  await advanceTime(12_000)
  expect(await getPlace(services)).toMatchObject({ label: null })
  services.placeLabeler.delayMs = 0
  await leaveAndReturn(services)

  expect(await getPlace(services)).toMatchObject({ label: "Café Lark", source: "geocoded" })
})

test("a pin saved offline is labelled on reconnect", async () => {
  const services = await renderApp()
  services.placeLabeler.shouldFail = true
  await capturePerson("Dana")
  services.placeLabeler.shouldFail = false
  await simulate(() => services.network.setOnline(true))

  expect(await getPlace(services)).toMatchObject({ label: "Café Lark" })
})

test("a late geocoded label does not replace a typed one", async () => {
  const services = await renderApp()
  services.location.fixDelayMs = 5000
  await press("Add someone")
  await press(/^Edit place/)
  await typeInto("Place", "Jo’s party")
  await typeInto("Name", "Dana")
  await press("Save")
  await advanceTime(5000)

  expect(await getPlace(services)).toMatchObject({
    label: "Jo’s party",
    lat: CAFE_POSITION.lat,
    locality: "Lisbon",
  })
})

test.each([
  { distanceM: 45, expectedLabel: "Choir" },
  { distanceM: 55, expectedLabel: "Café Lark" },
])(
  "a fix $distanceM m from a typed label offers $expectedLabel",
  async ({ distanceM, expectedLabel }) => {
    const services = await createTestServices()
    const lat = CAFE_POSITION.lat + distanceM / METRES_PER_LATITUDE_DEGREE
    const place = {
      ...EMPTY_PLACE_DETAILS,
      ...CAFE_POSITION,
      lat,
      label: "Choir",
      source: "manual",
    }
    await seedPerson(services, { name: "Ana", place })
    await renderApp(services)
    await press("Add someone")

    expect(screen.getByRole("button", { name: `Edit place: ${expectedLabel}` })).toBeOnTheScreen()
  }
)
