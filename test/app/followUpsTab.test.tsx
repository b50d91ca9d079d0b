import { screen, within } from "@testing-library/react-native"

import { DAY_MS } from "@/lib/time/durations"
import { createNotifyingServices } from "@test/support/notifications"
import { openPerson, openTab, press, renderApp, typeInto } from "@test/support/renderApp"
import { listStored, seedPeople, seedPerson, seedRecords } from "@test/support/seed"

const LABEL = "Send the slides"
const NAMES = ["Ana", "Ben", "Chloé", "Dev", "Emil", "Femi", "Gus"]

/** Ana was met first, and Gus last. */
async function openPicker() {
  const services = await createNotifyingServices()
  await seedPeople(
    services,
    NAMES.map((name, index) => ({ id: name, name, metAt: index }))
  )
  await renderApp(services)
  await openTab("Follow-ups")
  await press("New follow-up")
  return services
}

async function showDoneFollowUp() {
  const services = await createNotifyingServices({ defaultOffsetsMin: [] })
  const dueAt = services.clock.getNow() + DAY_MS
  await seedPerson(services, { id: "dana", name: "Dana" })
  await seedRecords(services, {
    followUps: [
      {
        id: "slides",
        personId: "dana",
        label: LABEL,
        dueAt,
        hasTime: true,
        state: "done",
        updatedAt: 0,
      },
    ],
  })
  await renderApp(services)
  await openTab("Follow-ups")
  await press("Show done (1)")
  return { services, dueAt }
}

describe("a new follow-up", () => {
  test("offers the five most recently met people", async () => {
    await openPicker()

    const picker = within(screen.getByLabelText("Who is it for?"))
    const names = picker.getAllByText(new RegExp(`^(${NAMES.join("|")})$`))
    expect(names.flatMap(name => name.children)).toEqual(["Gus", "Femi", "Emil", "Dev", "Chloé"])
  })

  test("is saved for a person found by search", async () => {
    const services = await openPicker()
    await typeInto("Search", "ana")
    await press(/^Ana, /)
    await typeInto("Label", LABEL)
    await press("Save")

    expect(await listStored(services, "followUps")).toMatchObject([
      { personId: "Ana", label: LABEL },
    ])
  })

  test("starts from the person's menu", async () => {
    const services = await createNotifyingServices()
    await seedPerson(services, { id: "dana", name: "Dana" })
    await renderApp(services)
    await openPerson("Dana")
    await press("More actions for Dana")
    await press("New follow-up", "menuitem")
    await typeInto("Label", LABEL)
    await press("Save")

    expect(await listStored(services, "followUps")).toMatchObject([{ personId: "dana" }])
  })

  test("leads to Capture while the notebook is empty", async () => {
    await renderApp()
    await openTab("Follow-ups")
    await press("Add someone")

    expect(screen.getByLabelText("Name")).toBeOnTheScreen()
  })
})

describe("a done follow-up", () => {
  test("notifies again once it is reopened", async () => {
    const { services, dueAt } = await showDoneFollowUp()

    await press(`Reopen: ${LABEL}`)

    expect(services.notifier.pending).toMatchObject([{ at: dueAt }])
  })

  test("is done again after Undo of Reopen", async () => {
    const { services } = await showDoneFollowUp()
    await press(`Reopen: ${LABEL}`)

    await press("Undo")

    expect(await listStored(services, "followUps")).toMatchObject([{ state: "done" }])
  })

  test("can be deleted", async () => {
    const { services } = await showDoneFollowUp()

    await press(`Delete: ${LABEL}`)

    expect(await listStored(services, "followUps")).toEqual([])
  })
})
