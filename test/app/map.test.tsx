import { fireEvent, screen } from "@testing-library/react-native"
import { range } from "es-toolkit/math"

import type { NewPerson } from "@/lib/people/addPeople"
import { SAMPLE_PLACES } from "@dev/samples/samplePlaces"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  capturePerson,
  press,
  renderApp,
  simulate,
  typeInto,
} from "@test/support/renderApp"
import { seedPeople, seedPerson } from "@test/support/seed"

const { cafe, gym, porto } = SAMPLE_PLACES
const DANA = { name: "Dana", place: cafe, metAt: 3 }
const INES = { name: "Inés", place: gym, metAt: 2 }
const ORLA = { name: "Orla", place: porto, metAt: 1 }

async function renderMap(people: NewPerson[], setUp?: (services: TestServices) => void) {
  const services = await createTestServices()
  await seedPeople(services, people)
  setUp?.(services)
  await renderApp(services)
  await press("Map", "radio")
  return services
}

const queryMarker = (name: string | RegExp) => screen.queryByRole("button", { name })

async function scrollList(y: number) {
  // The first scroll view is the hidden All list.
  const list = screen.container.queryAll(element => element.type === "RCTScrollView").at(-1)
  await fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 3000 },
      layoutMeasurement: { width: 390, height: 900 },
    },
  })
  await advanceTime()
}

test("acceptance 5: with location denied, a person has No location and no pin", async () => {
  const services = await createTestServices()
  await seedPerson(services, INES)
  services.location.permission.status = "denied"
  await renderApp(services)
  await capturePerson("Dana")
  await press("Done")
  expect(screen.getByRole("button", { name: /^Dana, No location/ })).toBeOnTheScreen()

  await press("Map", "radio")
  expect(queryMarker("Inés")).toBeOnTheScreen()
  expect(queryMarker(/Dana/)).toBeNull()
})

test("a pin opens the person", async () => {
  await renderMap([DANA])
  await press("Dana")

  expect(screen.getByRole("heading", { name: "Dana" })).toBeOnTheScreen()
})

test("a cluster zooms in until its people have their own pins", async () => {
  await renderMap([DANA, INES, ORLA])
  await press("Dana and 1 other")

  expect(queryMarker("Dana")).toBeOnTheScreen()
  expect(queryMarker("Inés")).toBeOnTheScreen()
})

test("Show everyone brings back pins that are out of view", async () => {
  await renderMap([DANA, INES, ORLA])
  await press("Dana and 1 other")
  expect(queryMarker("Orla")).toBeNull()

  await press("Show everyone")
  expect(queryMarker("Orla")).toBeOnTheScreen()
})

describe("when the map shrinks", () => {
  async function shrinkMap() {
    const map = screen.getByTestId("map")
    const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } } }
    await fireEvent(map, "layout", event)
    await fireEvent(map.parent, "layout", event)
    await advanceTime()
  }

  test("the overview still shows everyone", async () => {
    await renderMap([DANA, ORLA])
    await shrinkMap()

    expect(queryMarker("Orla")).toBeOnTheScreen()
  })

  test("a camera that the user moved stays", async () => {
    await renderMap([DANA, ORLA])
    await press("My location")
    await shrinkMap()

    expect(queryMarker("Orla")).toBeNull()
  })
})

test("30 people at one coordinate are all reachable", async () => {
  const people = range(30).map(index => ({ name: `Pupil ${index}`, place: cafe, metAt: -index }))
  await renderMap(people)
  await press("Pupil 0 and 29 others")

  const listedNames = new Set<string>()
  for (const y of range(0, 3000, 500)) {
    await scrollList(y)
    for (const text of screen.getAllByText(/^Pupil \d+$/)) listedNames.add(text.props.children)
  }
  expect(listedNames).toEqual(new Set(people.map(person => person.name)))

  await press(/^Pupil 29, /)
  expect(screen.getByRole("heading", { name: "Pupil 29" })).toBeOnTheScreen()
})

test("pins on both sides of the 180th meridian are in one view", async () => {
  await renderMap([
    { name: "Ana", place: { ...cafe, lat: -16.8, lng: 179.99 } },
    { name: "Viliame", place: { ...cafe, lat: -16.8, lng: -179.99 } },
  ])

  expect(queryMarker("Ana")).toBeOnTheScreen()
  expect(queryMarker("Viliame")).toBeOnTheScreen()
})

test("a search moves the map to the matches", async () => {
  await renderMap([DANA, INES, ORLA])
  await press("Dana and 1 other")
  await typeInto("Search", "porto")
  await advanceTime()

  expect(queryMarker("Orla")).toBeOnTheScreen()
})

test("My location moves the map to the user", async () => {
  await renderMap([ORLA])
  await press("My location")

  expect(screen.getByLabelText("You are here")).toBeOnTheScreen()
})

test("My location offers Settings when permission is denied", async () => {
  await renderMap([ORLA], ({ location }) => (location.permission.status = "denied"))
  await press("My location")

  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen()
})

test("without a key the view lists places and mounts no map", async () => {
  await renderMap([DANA], ({ maps }) => (maps.isAvailable = false))

  expect(screen.getByRole("button", { name: "Café Lark, Lisbon, 1 person" })).toBeOnTheScreen()
  expect(screen.queryByTestId("map")).toBeNull()
})

test("offline the map stays and offers the list of places", async () => {
  const services = await renderMap([DANA])
  await simulate(() => services.network.setOnline(false))
  expect(queryMarker("Dana")).toBeOnTheScreen()

  await press("Show places")
  expect(screen.getByRole("button", { name: "Café Lark, Lisbon, 1 person" })).toBeOnTheScreen()
})
