import { screen } from "@testing-library/react-native"

import { createTestServices } from "@test/support/createTestServices"
import { press, renderApp, simulate, typeInto } from "@test/support/renderApp"
import { listStored, seedPerson, seedPurchase, seedRecords } from "@test/support/seed"

const CLASS_LIST = Array.from(
  { length: 120 },
  (_, index) => `${index + 1}. Pupil${index} - row ${index}`
).join("\n")

async function openAddList({ hasPaid = true } = {}) {
  const services = await createTestServices()
  if (hasPaid) await seedPurchase(services)
  await seedPerson(services, { name: "Sam" })
  await seedRecords(services, {
    folders: [{ id: "class", name: "7B", createdAt: 0, updatedAt: 0 }],
  })
  await renderApp(services)
  await press("More actions")
  await press("Add a list", "menuitem")
  return services
}

async function previewList(text, options) {
  const services = await openAddList(options)
  await typeInto("Names", text)
  await press("Preview")
  return services
}

async function listNewPeople(services) {
  return (await listStored(services, "people")).slice(1)
}

test("a pasted class of 120 reaches the first quiz card in three taps", async () => {
  await previewList(CLASS_LIST)
  await press("Add 120 people")
  await press("Quiz me now")

  expect(screen.getByRole("button", { name: "Show name" })).toBeOnTheScreen()
})

describe("a quiz of a pasted class without hooks", () => {
  async function openClassQuiz() {
    await previewList("Ana, Ben, Cleo, Dan, Eve, Finn")
    await press("Add 6 people")
    await press("Quiz me now")
  }

  test("asks for cues instead of showing identical cards", async () => {
    await openClassQuiz()

    expect(screen.getByText("6 people need a cue")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Show name" })).toBeNull()
  })

  test("leads to the photo round, in the order of the list", async () => {
    await openClassQuiz()
    await press("Add photos")

    expect(screen.getByText("Ana")).toBeOnTheScreen()
  })

  test("shows the cards on request", async () => {
    await openClassQuiz()
    await press("Quiz me anyway")

    expect(screen.getByText("1 of 6")).toBeOnTheScreen()
  })
})

test("people are saved with their hooks into the chosen folder", async () => {
  const services = await openAddList()
  await press("Add to folder")
  await press(/^7B/, "checkbox")
  await press("Done")
  await typeInto("Names", "Ana\tCello\nBen")
  await press("Preview")
  await press("Add 2 people")

  expect(await listNewPeople(services)).toMatchObject([
    { name: "Ana", hook: "Cello", folderIds: ["class"] },
    { name: "Ben", hook: null, folderIds: ["class"] },
  ])
})

test("the preview counts duplicates and invalid lines separately", async () => {
  await previewList(`sam\nAna\nAna\n${"x".repeat(81)}`)

  expect(screen.getByText(/^2 duplicates will be added/)).toBeOnTheScreen()
  expect(screen.getByText(/^1 line will be skipped/)).toBeOnTheScreen()
})

test("duplicates can be removed at once", async () => {
  const services = await previewList("sam\nAna\nAna")
  await press("Remove duplicates")
  await press("Add 1 person")

  expect(await listNewPeople(services)).toMatchObject([{ name: "Ana" }])
})

test("an invalid line can be corrected in the preview", async () => {
  const services = await previewList("Ana\tCello\n\tRed glasses")
  await press(/^Line 2/)
  await typeInto("Name", "Ben")
  await press("Done")
  await press("Add 2 people")

  expect((await listNewPeople(services))[1]).toMatchObject({ name: "Ben", hook: "Red glasses" })
})

test("more than 1,000 lines are refused, and the text is kept", async () => {
  const text = "Ana\n".repeat(1001)
  await previewList(text)

  expect(screen.getByText("That is 1,001 lines. Add at most 1,000 at a time.")).toBeOnTheScreen()
  expect(screen.getByLabelText("Names")).toHaveProp("value", text)
})

test("Undo removes everyone and returns to the preview", async () => {
  const services = await previewList("Ana\nBen")
  await press("Add 2 people")
  await press("Undo")

  expect(await listNewPeople(services)).toEqual([])
  expect(screen.getByRole("button", { name: "Add 2 people" })).toBeOnTheScreen()
})

test("a list that exceeds the free limit saves no one and survives Upgrade", async () => {
  const services = await previewList("Ana\nBen\nCleo", { hasPaid: false })
  await press("Add 3 people")
  await press("Back")

  expect(await listNewPeople(services)).toEqual([])
  expect(screen.getByText("Cleo")).toBeOnTheScreen()
})

test("the waiting list is saved after the purchase", async () => {
  const services = await previewList("Ana\nBen\nCleo", { hasPaid: false })
  await press("Add 3 people")
  await press(/^Buy/)

  expect(await listNewPeople(services)).toHaveLength(3)
})

async function leaveUpgradeWithPendingPurchase() {
  const services = await previewList("Ana\nBen\nCleo", { hasPaid: false })
  services.billing.buyOutcome = "pending"
  await press("Add 3 people")
  await press(/^Buy/)
  await press("Back")
  return services
}

test("a purchase approved after a shorter list was saved does not save it again", async () => {
  const services = await leaveUpgradeWithPendingPurchase()
  await press("Remove Cleo")
  await press("Add 2 people")
  await simulate(() => services.billing.setState("purchased"))

  expect(await listNewPeople(services)).toHaveLength(2)
})

test("a purchase approved while the text is being edited leaves the text alone", async () => {
  const services = await leaveUpgradeWithPendingPurchase()
  await press("Back to the text")
  await simulate(() => services.billing.setState("purchased"))

  expect(screen.queryAllByText("Added 0 people")).toEqual([])
  expect(screen.getByDisplayValue("Ana\nBen\nCleo")).toBeOnTheScreen()
})

test("a failed write saves no one", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {})
  const services = await previewList("Ana\nBen")
  services.database.shouldFail = sql => sql.includes("INSERT INTO reminderPlans")
  await press("Add 2 people")

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen()
  expect(await listNewPeople(services)).toEqual([])
})
