import { fireEvent, screen } from "@testing-library/react-native"

import { createTestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  capturePerson,
  leaveAndReturn,
  press,
  renderApp,
  restartApp,
  simulate,
  typeInto,
} from "@test/support/renderApp"
import {
  listStored,
  listStoredNames,
  seedPeople,
  seedPerson,
  seedPurchase,
} from "@test/support/seed"

async function renderWithSam() {
  const services = await createTestServices()
  await seedPerson(services, { name: "Sam", hook: "Chess night" })
  return renderApp(services)
}

describe("saving", () => {
  test("acceptance 1: a person saved on a fresh install is listed with the current place", async () => {
    await renderApp()
    await capturePerson("Dana")
    await press("Done")

    expect(screen.getByRole("button", { name: /^Dana, Café Lark/ })).toBeOnTheScreen()
  })

  test("acceptance 2: a blank name shows an error and saves nothing", async () => {
    const services = await renderApp()
    await capturePerson("   ")

    expect(screen.getByText("Name is required")).toBeOnTheScreen()
    expect(await listStoredNames(services)).toEqual([])
  })

  test("the name field takes focus on open", async () => {
    await renderApp()
    await press("Add someone")

    expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", true)
  })

  test("Return saves the name with its whitespace collapsed", async () => {
    const services = await renderApp()
    await press("Add someone")
    await typeInto("Name", "  Mary   Ann ")
    await fireEvent(screen.getByLabelText("Name"), "submitEditing")
    await advanceTime()

    expect(await listStoredNames(services)).toEqual(["Mary Ann"])
  })

  test("a double tap on Save creates one person", async () => {
    const services = await renderApp()
    await press("Add someone")
    await typeInto("Name", "Dana")
    const saveButton = screen.getByRole("button", { name: "Save" })
    await simulate(() => [saveButton.props.onClick({}), saveButton.props.onClick({})])

    expect(await listStoredNames(services)).toEqual(["Dana"])
  })

  test("the optional fields are saved", async () => {
    const services = await renderApp()
    await press("Add someone")
    await typeInto("Name", "Dana")
    await typeInto("Memory hook", "Green scarf")
    await press("More")
    await typeInto("Pronunciation", "DAY-nuh")
    await typeInto("How you met", "Queue")
    await press("Save")

    expect(await listStored(services, "people")).toMatchObject([
      {
        hook: "Green scarf",
        pronunciation: "DAY-nuh",
        meetingContext: "Queue",
        createdOn: "phone",
      },
    ])
  })

  test("a failed write keeps the input and says so", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {})
    const services = await renderApp()
    services.database.failWrites()
    await capturePerson("Dana")

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dana")
  })

  test("Save & add next clears the person and keeps the typed place", async () => {
    const services = await renderApp()
    await press("Add someone")
    await press(/^Edit place/)
    await typeInto("Place", "Hall B")
    await typeInto("Name", "Ana")
    await typeInto("Memory hook", "Red glasses")
    await press("Save & add next")
    await typeInto("Name", "Ben")
    await press("Save")

    expect(await listStored(services, "people")).toMatchObject([
      { name: "Ana" },
      { name: "Ben", hook: null },
    ])
    expect(await listStored(services, "places")).toMatchObject([
      { label: "Hall B" },
      { label: "Hall B" },
    ])
  })
})

describe("namesakes", () => {
  test("acceptance 4: a repeated name warns, and Save anyway creates the second person", async () => {
    const services = await renderWithSam()
    await capturePerson("sam ")
    expect(screen.getByText("You already know 1 person named Sam. Save anyway?")).toBeOnTheScreen()
    await press("Save anyway")

    expect(await listStoredNames(services)).toEqual(["Sam", "sam"])
  })

  test("the warning counts the matches and lists their hooks", async () => {
    const services = await createTestServices()
    await seedPurchase(services)
    await seedPeople(services, [
      { name: "Sam", hook: "Chess night" },
      { name: "Sam", hook: "Baker" },
    ])
    await renderApp(services)
    await capturePerson("Sam")

    expect(screen.getByText("You already know 2 people named Sam. Save anyway?")).toBeOnTheScreen()
    expect(screen.getByText("Baker")).toBeOnTheScreen()
  })

  test("the input survives viewing the match", async () => {
    await renderWithSam()
    await capturePerson("Sam")
    await press("View")
    await press("Back")
    await press("Cancel")

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sam")
  })
})

describe("drafts", () => {
  async function typeDraft() {
    const services = await renderApp()
    await press("Add someone")
    await typeInto("Name", "Marguerite")
    return services
  }

  test("after process death, Capture opens empty and offers the draft", async () => {
    await restartApp(await typeDraft())
    await press("Add someone")

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("")
    expect(screen.getByText("Not saved yet: Marguerite")).toBeOnTheScreen()
  })

  test("a resumed draft keeps its own time and place", async () => {
    const services = await typeDraft()
    const typedAt = services.clock.getNow()
    await simulate(() => services.clock.advance(86_400_000))
    services.placeLabeler.result = { label: "Home", locality: "Porto", country: "Portugal" }
    await restartApp(services)
    await press("Add someone")
    await press("Resume")
    await press("Save")

    expect((await listStored(services, "people"))[0].metAt).toBeLessThanOrEqual(typedAt)
    expect(await listStored(services, "places")).toMatchObject([{ label: "Café Lark" }])
  })

  test("the person after yesterday's draft is saved at today's place", async () => {
    const services = await typeDraft()
    await simulate(() => services.clock.advance(86_400_000))
    services.placeLabeler.result = { label: "Home", locality: "Porto", country: "Portugal" }
    await restartApp(services)
    await press("Add someone")
    await press("Resume")
    await press("Save & add next")
    await typeInto("Name", "Ben")
    await press("Save")

    expect((await listStored(services, "places")).at(-1)).toMatchObject({ label: "Home" })
  })

  test("saving someone else keeps the draft", async () => {
    await restartApp(await typeDraft())
    await capturePerson("Ben")
    await press("Done")
    await press("Add someone")

    expect(screen.getByText("Not saved yet: Marguerite")).toBeOnTheScreen()
  })

  test("a saved person leaves no draft", async () => {
    const services = await typeDraft()
    await press("Save")
    await restartApp(services)
    await press("Add someone")

    expect(screen.queryByRole("button", { name: "Resume" })).toBeNull()
  })

  test("an empty sheet left open for an hour finds the new place", async () => {
    const services = await renderApp()
    await press("Add someone")
    services.placeLabeler.result = { label: "Library", locality: "Lisbon", country: "Portugal" }
    await leaveAndReturn(services, 3_600_000)

    expect(screen.getByText("Library")).toBeOnTheScreen()
  })
})

describe("one-tap entry", () => {
  test("the link opens Capture from a cold start", async () => {
    const services = await createTestServices()
    services.links.initialUrl = "namepeg://capture"
    await renderApp(services)

    expect(screen.getByLabelText("Name")).toBeOnTheScreen()
  })

  test("the link replaces the offers of the last save with an empty field", async () => {
    const services = await renderApp()
    await capturePerson("Dana")
    await simulate(() => services.links.openUrl("namepeg://capture"))

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("")
  })

  test("the capture intent opens Capture from a cold start", async () => {
    const services = await createTestServices()
    services.nativeEvents.append({
      id: "intent",
      type: "captureIntent",
      createdAt: Date.now(),
      payload: "{}",
    })
    await renderApp(services)

    expect(screen.getByLabelText("Name")).toBeOnTheScreen()
  })

  test("an unknown link opens nothing", async () => {
    const services = await renderApp()
    await simulate(() => services.links.openUrl("namepeg://captured"))

    expect(screen.queryByLabelText("Name")).toBeNull()
  })
})
