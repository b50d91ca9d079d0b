import { screen } from "@testing-library/react-native"

import { createSampleRecords } from "@dev/samples/createSampleRecords"
import { generateRecords } from "@dev/samples/generateRecords"
import { createTestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  capturePerson,
  getListedTexts,
  openPerson,
  press,
  renderApp,
  restartApp,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedPerson, seedRecords } from "@test/support/seed"

async function renderWithSamples() {
  const services = await createTestServices()
  await seedRecords(services, createSampleRecords(Date.now(), null))
  return renderApp(services)
}

async function openDana(fields = {}) {
  const services = await createTestServices()
  await seedPerson(services, { name: "Dana", ...fields })
  await renderApp(services)
  await openPerson("Dana")
  return services
}

async function deleteOpenPerson() {
  await press(/^More actions/)
  await press("Delete", "menuitem")
  await press("Delete")
}

describe("the list", () => {
  test("a fresh install invites the first capture", async () => {
    await renderApp()

    expect(screen.getByText("Meet someone? Tap to add them.")).toBeOnTheScreen()
  })

  test("people are under date headings, latest first", async () => {
    await renderWithSamples()

    const texts = getListedTexts(/^(Today|This week|Dana Whitfield|Teo Marín)$/)
    expect(texts).toEqual(["Today", "Dana Whitfield", "This week", "Teo Marín"])
  })

  test("5,000 people render only a screenful of rows", async () => {
    const services = await createTestServices()
    await seedRecords(services, generateRecords({ personCount: 5000, seed: 1, now: Date.now() }))
    await renderApp(services)

    expect(screen.getAllByRole("button").length).toBeLessThan(50)
  })

  test("search finds a person by place and role", async () => {
    await renderWithSamples()
    await typeInto("Search", "lark barista")

    expect(screen.getByText("Teo Marín")).toBeOnTheScreen()
    expect(screen.queryByText("Dana Whitfield")).toBeNull()
  })

  test("a misremembered name is found under Similar names", async () => {
    await renderWithSamples()
    await typeInto("Search", "Katherine")

    expect(screen.getByText("Similar names")).toBeOnTheScreen()
    expect(screen.getByText("Catherine Blay")).toBeOnTheScreen()
  })

  test("a search without results offers to add the name", async () => {
    await renderWithSamples()
    await typeInto("Search", "Zebulon")
    await press("Add “Zebulon”")

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Zebulon")
  })
})

describe("editing", () => {
  async function enterBirthday(day, month) {
    await press(/^Birthday/)
    await typeInto("Birthday day", day)
    await press("Birthday month")
    await press(month, "radio")
    await press("Save")
  }

  test("the changes are shown and survive a restart", async () => {
    const services = await openDana()
    await press("Edit")
    await typeInto("Name", "Dana Whitfield")
    await typeInto("Note", "Restores tiles")
    await press("Save")
    await restartApp(services)
    await openPerson("Dana Whitfield")

    expect(screen.getByText("Restores tiles")).toBeOnTheScreen()
  })

  test("the met date can be changed", async () => {
    const services = await openDana()
    await press("Edit")
    await typeInto("Date met", "2026-12-24")
    await press("Save")

    expect(await listStored(services, "people")).toMatchObject([
      { metAt: +new Date(2026, 11, 24, 10) },
    ])
  })

  test("29 February is kept in a year that has none", async () => {
    await openDana()
    await enterBirthday("29", "February")

    expect(screen.getByText("29 February")).toBeOnTheScreen()
  })

  test("30 February is refused", async () => {
    await openDana()
    await enterBirthday("30", "February")

    expect(screen.getByText("That month has no such day")).toBeOnTheScreen()
  })

  test("leaving with unsaved changes asks first", async () => {
    await openDana()
    await press("Edit")
    await typeInto("Role", "Tiler")
    await press("Back")
    await press("Keep editing")

    expect(screen.getByLabelText("Role")).toHaveDisplayValue("Tiler")
  })
})

describe("deleting", () => {
  test("a deleted person leaves no record", async () => {
    const services = await openDana()
    await deleteOpenPerson()

    for (const table of ["people", "places", "reminderPlans"]) {
      expect(await listStored(services, table)).toEqual([])
    }
  })

  test("Undo brings the person back with their photo", async () => {
    const services = await openDana({ photoUri: "dana.jpg" })
    await services.imageStore.writeBase64("dana.jpg", "AAAA")
    await deleteOpenPerson()
    await press("Undo")
    await advanceTime(10_000)

    expect(screen.getByText("Dana")).toBeOnTheScreen()
    expect(await services.imageStore.list()).toEqual(["dana.jpg"])
  })

  test("the photo is deleted when the Undo offer expires", async () => {
    const services = await openDana({ photoUri: "dana.jpg" })
    await services.imageStore.writeBase64("dana.jpg", "AAAA")
    await deleteOpenPerson()
    await advanceTime(10_000)

    expect(await services.imageStore.list()).toEqual([])
  })

  test("saving a new person ends the Undo offer", async () => {
    await openDana()
    await deleteOpenPerson()
    await capturePerson("Ben")

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull()
  })
})

describe("a database that cannot be opened", () => {
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}))
  afterEach(() => jest.restoreAllMocks())

  test("Try again opens it with everyone still there", async () => {
    const services = await createTestServices()
    await seedPerson(services, { name: "Dana" })
    services.database.shouldFail = () => true
    await renderApp(services)
    expect(screen.getByText("Your notebook can’t be opened")).toBeOnTheScreen()
    services.database.shouldFail = () => false
    await press("Retry")

    expect(screen.getByText("Dana")).toBeOnTheScreen()
  })

  test("one from a newer version asks for an update", async () => {
    const services = await createTestServices()
    await services.database.execute("PRAGMA user_version = 99")
    await renderApp(services)

    expect(screen.getByText("Update Namepeg to continue")).toBeOnTheScreen()
  })
})

test("a rendering error shows a screen from which the app recovers", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {})
  const services = await createTestServices()
  await seedPerson(services, { name: "Dana", photoUri: "dana.jpg" })
  const getUri = jest.spyOn(services.imageStore, "getUri").mockImplementation(() => {
    throw new Error("Injected failure")
  })
  await renderApp(services)
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen()
  getUri.mockRestore()
  await press("Retry")

  expect(screen.getByText("Dana")).toBeOnTheScreen()
})
