import { screen } from "@testing-library/react-native"

import { DAY_MS } from "@/lib/time/durations"
import { CAFE_POSITION } from "@test/fakes/FakeLocationProvider"
import { createTestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  capturePerson,
  getListedTexts,
  openPerson,
  press,
  renderApp,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedPeople } from "@test/support/seed"

/** Three people, so that every free slot is used. Sam was met longest ago. */
async function renderWithFullNotebook(samFields = {}) {
  const services = await createTestServices()
  await seedPeople(services, [
    { name: "Sam", hook: "Chess night", metAt: Date.now() - 30 * DAY_MS, ...samFields },
    { name: "Ana", metAt: Date.now() - 2 * DAY_MS },
    { name: "Ben", metAt: Date.now() - 3 * DAY_MS },
  ])
  return renderApp(services)
}

async function meetSamAgain() {
  const services = await renderWithFullNotebook()
  await openPerson("Sam")
  await press("Met again")
  return services
}

test("one tap adds the meeting to the timeline, with its place", async () => {
  await meetSamAgain()

  expect(screen.getByRole("button", { name: /^Met again, Café Lark, Today/ })).toBeOnTheScreen()
  expect(screen.getByText("First met")).toBeOnTheScreen()
})

test("a double tap records one meeting", async () => {
  const services = await meetSamAgain()
  await press("Met again")

  expect(await listStored(services, "encounters")).toHaveLength(1)
})

test("Undo removes the meeting and its place", async () => {
  const services = await meetSamAgain()
  await press("Undo")

  expect(await listStored(services, "encounters")).toEqual([])
  expect(await listStored(services, "places")).toHaveLength(3)
})

test("the list sorts by the latest meeting", async () => {
  await meetSamAgain()
  await press("Back")

  expect(getListedTexts(/^(Sam|Ana|Ben)$/)).toEqual(["Sam", "Ana", "Ben"])
})

test("search covers the note and place of a meeting", async () => {
  await meetSamAgain()
  await press(/^Met again, /)
  await typeInto("Note", "New puppy")
  await typeInto("Place", "Dog park")
  await press("Save")
  await press("Back")
  await typeInto("Search", "puppy park")

  expect(screen.getByText("Sam")).toBeOnTheScreen()
  expect(screen.queryByText("Ana")).toBeNull()
})

test("the label of a meeting can be cleared", async () => {
  await meetSamAgain()
  await press(/^Met again, /)
  await typeInto("Place", "")
  await press("Save")

  expect(screen.getByRole("button", { name: /^Met again, Pinned location/ })).toBeOnTheScreen()
})

async function editMeetingBeforeFix() {
  const services = await renderWithFullNotebook()
  services.location.fixDelayMs = 5000
  await openPerson("Sam")
  await press("Met again")
  await press(/^Met again, /)
  return services
}

test("a meeting that was labelled before its fix arrived gets its pin", async () => {
  const services = await editMeetingBeforeFix()
  await typeInto("Place", "Dog park")
  await press("Save")
  await advanceTime(5000)

  expect(await listStored(services, "places")).toContainEqual(
    expect.objectContaining({ ...CAFE_POSITION, label: "Dog park" })
  )
})

test("saving a note keeps a label that arrived while it was typed", async () => {
  await editMeetingBeforeFix()
  await typeInto("Note", "New puppy")
  await advanceTime(5000)
  await press("Save")

  expect(screen.getByRole("button", { name: /^Met again, Café Lark/ })).toBeOnTheScreen()
})

test("a meeting can be removed", async () => {
  const services = await meetSamAgain()
  await press(/^Met again, /)
  await press("Remove this meeting")
  await press("Remove")

  expect(await listStored(services, "encounters")).toEqual([])
})

test("Met again in the duplicate dialog needs no free slot", async () => {
  const services = await renderWithFullNotebook()
  await capturePerson("sam")
  await press("Met again")

  expect(await listStored(services, "encounters")).toHaveLength(1)
  expect(await listStored(services, "people")).toHaveLength(3)
})

test("Met again in the duplicate dialog keeps what was typed and what was saved", async () => {
  const services = await renderWithFullNotebook()
  await press("Add someone")
  await typeInto("Name", "Sam")
  await typeInto("Memory hook", "New beard")
  await press("More")
  await typeInto("Role", "Baker")
  await press("Save")
  await press("Met again")

  expect((await listStored(services, "people"))[0]).toMatchObject({
    hook: "Chess night",
    role: "Baker",
  })
  expect(await listStored(services, "encounters")).toMatchObject([{ note: "New beard" }])
})
