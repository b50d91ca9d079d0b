import { fireEvent, screen } from "@testing-library/react-native"

import type { NewPerson } from "@/lib/people/addPeople"
import { EMPTY_PLACE_DETAILS } from "@/lib/places/placeDetails"
import { HOUR_MS } from "@/lib/time/durations"
import { navigationRef } from "@/navigation/navigationRef"
import { SAMPLE_PLACES } from "@dev/samples/samplePlaces"
import { CAFE_POSITION } from "@test/fakes/FakeLocationProvider"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  leaveAndReturn,
  openPerson,
  press,
  renderApp,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedPeople } from "@test/support/seed"

const { cafe, gym } = SAMPLE_PLACES
const DANA = { name: "Dana", hook: "Green scarf", place: cafe }
const INES = { name: "Inés", role: "Climber", place: gym }

async function renderWithPeople(people: NewPerson[], setUp?: (services: TestServices) => void) {
  const services = await createTestServices()
  await seedPeople(services, people)
  setUp?.(services)
  return renderApp(services)
}

function grantLocation({ location }: TestServices) {
  location.permission.status = "granted"
}

describe("the Places view", () => {
  test("a place lists the people met there", async () => {
    await renderWithPeople([DANA, INES])
    await press("Places", "radio")
    await press("Café Lark, Lisbon, 1 person")

    expect(screen.getByRole("button", { name: /^Dana, / })).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: /^Inés, / })).toBeNull()
  })

  test("people without a location are reachable", async () => {
    await renderWithPeople([DANA, { name: "Joan" }])
    await press("Places", "radio")
    await press("No location, 1 person")

    expect(screen.getByRole("button", { name: /^Joan, / })).toBeOnTheScreen()
  })

  test("a search leaves the places of the matching people", async () => {
    await renderWithPeople([DANA, INES])
    await press("Places", "radio")
    await typeInto("Search", "climber")

    expect(screen.getByText("Vertigo climbing wall")).toBeOnTheScreen()
    expect(screen.queryByText("Café Lark")).toBeNull()
  })

  test("Quiz opens a session for the place", async () => {
    await renderWithPeople([DANA])
    await press("Places", "radio")
    await press(/^Café Lark, /)
    await press("Quiz")

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "QuizSession",
      params: { scope: { type: "place", placeKey: "cafe lark\nlisbon" } },
    })
  })
})

describe("the place editor", () => {
  async function openEditor(person: NewPerson = DANA) {
    const services = await renderWithPeople([person])
    await openPerson(person.name)
    await press(/^Edit place: /)
    return services
  }

  async function dragMapWest(distance: number) {
    const map = screen.getByTestId("map")
    await fireEvent(map, "responderGrant", { nativeEvent: { pageX: distance, pageY: 0 } })
    await fireEvent(map, "responderRelease", { nativeEvent: { pageX: 0, pageY: 0 } })
    await advanceTime()
  }

  test("a new label shows on the person", async () => {
    await openEditor()
    await typeInto("Place", "The corner café")
    await press("Save")

    expect(screen.getByRole("button", { name: "Edit place: The corner café" })).toBeOnTheScreen()
  })

  test("dragging the map moves the pin", async () => {
    const services = await openEditor()
    await dragMapWest(100)
    await press("Save")

    const [place] = await listStored(services, "places")
    // At zoom 16, 100 points are 0.00215 degrees of longitude.
    expect(place?.lng).toBeCloseTo(cafe.lng + 0.00215, 5)
  })

  test("removing the pin keeps the label", async () => {
    const services = await openEditor()
    await press("Remove pin")
    await press("Save")

    expect(await listStored(services, "places")).toMatchObject([{ lat: null, label: "Café Lark" }])
  })

  test("a pin added at the user's position is labelled", async () => {
    await openEditor({ name: "Joan", place: EMPTY_PLACE_DETAILS })
    await press("Use my location")
    await press("Save")

    expect(screen.getByRole("button", { name: "Edit place: Café Lark" })).toBeOnTheScreen()
  })

  test("leaving with a changed pin asks first", async () => {
    await openEditor()
    await press("Remove pin")
    await press("Back")

    expect(screen.getByText("Discard what you entered?")).toBeOnTheScreen()
  })
})

describe("Near you", () => {
  const queryCard = () => screen.queryByRole("button", { name: /^Near you/ })

  test("names the people met here at launch, nearest first, without geocoding", async () => {
    const teo = { name: "Teo", place: { ...cafe, lat: cafe.lat + 0.001 } }
    const services = await renderWithPeople([teo, DANA, INES], grantLocation)

    expect(queryCard()).toHaveAccessibleName("Near you · Café Lark: Dana, Teo")
    expect(services.placeLabeler.requests).toEqual([])
  })

  test("opens a list with hooks", async () => {
    await renderWithPeople([DANA], grantLocation)
    await press(/^Near you/)

    expect(
      screen.getByRole("button", { name: "Dana, Green scarf, Café Lark · Right here" })
    ).toBeOnTheScreen()
  })

  test("never prompts for permission", async () => {
    const services = await renderWithPeople([DANA])

    expect(services.location.permission.promptCount).toBe(0)
    expect(queryCard()).toBeNull()
  })

  test("uses the last known position until a fresh fix arrives", async () => {
    await renderWithPeople([DANA, INES], services => {
      grantLocation(services)
      Object.assign(services.location, {
        lastKnownPosition: CAFE_POSITION,
        position: gym,
        fixDelayMs: 5000,
      })
    })
    expect(queryCard()).toHaveAccessibleName(/Dana$/)

    await advanceTime(5000)
    expect(queryCard()).toHaveAccessibleName(/Inés$/)
  })

  test("drops an old position when the app returns without a fix", async () => {
    const services = await renderWithPeople([DANA], grantLocation)
    services.location.position = null
    await leaveAndReturn(services, HOUR_MS)

    expect(queryCard()).toBeNull()
  })

  test("ignores an approximate position", async () => {
    await renderWithPeople([DANA], services => {
      grantLocation(services)
      services.location.position = { ...CAFE_POSITION, accuracyM: 3000 }
    })

    expect(queryCard()).toBeNull()
  })
})
