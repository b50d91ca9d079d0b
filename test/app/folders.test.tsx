import { fireEvent, screen } from "@testing-library/react-native"

import { createFolder } from "@/lib/folders/actions"
import { navigationRef } from "@/navigation/navigationRef"
import { buildQuizStat } from "@dev/samples/buildPerson"
import { createTestServices } from "@test/support/createTestServices"
import {
  advanceTime,
  capturePerson,
  openPerson,
  press,
  renderApp,
  restartApp,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedPerson, seedPurchase, seedRecords } from "@test/support/seed"
import type { Services } from "@/services"

/** Dana, who is known, and Sam are in Choir. Teo is in no folder. */
async function renderWithFolder() {
  const services = await createTestServices()
  await seedPurchase(services)
  const folder = await createFolder(services, "Choir")
  const dana = await seedPerson(services, { name: "Dana", role: "Alto", folderIds: [folder.id] })
  await seedPerson(services, { name: "Sam", folderIds: [folder.id] })
  await seedPerson(services, { name: "Teo" })
  await seedRecords(services, { quizStats: [buildQuizStat(dana, 4, 0, Date.now())] })
  await renderApp(services)
  return { services, folder }
}

async function listMemberNames(services: Services, folderName: string) {
  const folder = (await listStored(services, "folders")).find(({ name }) => name === folderName)
  const people = await listStored(services, "people")
  const members = people.filter(person => person.folderIds.includes(folder?.id ?? ""))
  return members.map(person => person.name).sort()
}

async function openManager() {
  await press("More actions")
  await press("Manage folders", "menuitem")
}

async function openFolder() {
  await press("Folders", "radio")
  await press(/^Choir, /)
}

async function chooseFolderAction(label: string) {
  await press("More actions for Choir")
  await press(label, "menuitem")
}

async function startSelectingWith(name: string) {
  await fireEvent(screen.getByText(name), "longPress")
  await advanceTime()
}

describe("the manager", () => {
  test("acceptance 11: deleting a folder keeps both of its people in All", async () => {
    const { services } = await renderWithFolder()
    await openManager()
    await press("Delete Choir")
    await press("Delete")
    await restartApp(services)

    expect(await listStored(services, "folders")).toEqual([])
    expect(screen.getByRole("button", { name: /^Dana, / })).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: /^Sam, / })).toBeOnTheScreen()
  })

  test("Undo restores a deleted folder with its members", async () => {
    const { services } = await renderWithFolder()
    await openManager()
    await press("Delete Choir")
    await press("Delete")
    await press("Undo")

    expect(await listMemberNames(services, "Choir")).toEqual(["Dana", "Sam"])
  })

  test("renames a folder", async () => {
    await renderWithFolder()
    await openManager()
    await press("Rename Choir")
    await typeInto("Folder name", "Chorus")
    await press("Save")

    expect(screen.getByRole("button", { name: "Chorus, 2 people" })).toBeOnTheScreen()
  })

  test.each([
    ["CHOIR", "You already have a folder with this name"],
    ["  ", "Name is required"],
    ["x".repeat(41), "Use at most 40 characters"],
  ])("refuses the name %j and keeps it in the field", async (name, expectedMessage) => {
    await renderWithFolder()
    await openManager()
    await press("New folder")
    await typeInto("Folder name", name)
    await press("Create")

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage)
    expect(screen.getByLabelText("Folder name")).toHaveDisplayValue(name)
  })
})

describe("the Folders view", () => {
  test("a card counts its members and those who are known", async () => {
    await renderWithFolder()
    await press("Folders", "radio")

    expect(screen.getByRole("button", { name: "Choir, 2 people · 1 known" })).toBeOnTheScreen()
  })

  test("during a search a card names its matching members", async () => {
    await renderWithFolder()
    await press("Folders", "radio")
    await typeInto("Search", "alto")

    expect(screen.getByRole("button", { name: "Choir, Dana" })).toBeOnTheScreen()
  })

  test("a match that is in no folder is offered in All", async () => {
    await renderWithFolder()
    await press("Folders", "radio")
    await typeInto("Search", "teo")
    await press("Show 1 match in All")

    expect(screen.getByRole("button", { name: /^Teo, / })).toBeOnTheScreen()
  })
})

describe("the folder screen", () => {
  test("a capture from it preselects the folder", async () => {
    const { services } = await renderWithFolder()
    await openFolder()
    await capturePerson("Uma")

    expect(await listMemberNames(services, "Choir")).toEqual(["Dana", "Sam", "Uma"])
  })

  test("Quiz opens a session for the folder", async () => {
    const { folder } = await renderWithFolder()
    await openFolder()
    await press("Quiz")

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "QuizSession",
      params: { scope: { type: "folder", folderId: folder.id } },
    })
  })

  test("adds someone who is already in the notebook", async () => {
    const { services } = await renderWithFolder()
    await openFolder()
    await chooseFolderAction("Add from your notebook")
    await press(/^Teo, /, "checkbox")
    await press("Add to Choir")

    expect(await listMemberNames(services, "Choir")).toEqual(["Dana", "Sam", "Teo"])
  })

  test("removes selected members", async () => {
    const { services } = await renderWithFolder()
    await openFolder()
    await chooseFolderAction("Select people")
    await press(/^Sam, /, "checkbox")
    await press("Remove from folder")

    expect(await listMemberNames(services, "Choir")).toEqual(["Dana"])
  })
})

describe("the picker", () => {
  test("Capture creates the first folder in passing", async () => {
    const services = await renderApp()
    await press("Add someone")
    await typeInto("Name", "Dana")
    await press("Add to folder")
    await typeInto("Folder name", "Trip")
    await press("Create")
    await press("Save")

    expect(await listMemberNames(services, "Trip")).toEqual(["Dana"])
  })

  test("a folder created on the person is added to their other folders", async () => {
    const { services } = await renderWithFolder()
    await openPerson("Sam")
    await press("Change folders: Choir")
    await press("New folder")
    await typeInto("Folder name", "Trip")
    await press("Create")

    expect(await listMemberNames(services, "Trip")).toEqual(["Sam"])
    expect(await listMemberNames(services, "Choir")).toEqual(["Dana", "Sam"])
  })
})

describe("selecting people", () => {
  test("adds them to a folder", async () => {
    const { services } = await renderWithFolder()
    await startSelectingWith("Teo")
    await press("Add to folder")
    await press("Choir", "menuitem")

    expect(await listMemberNames(services, "Choir")).toEqual(["Dana", "Sam", "Teo"])
  })

  test("Undo after adding keeps those who were already members", async () => {
    const { services } = await renderWithFolder()
    await startSelectingWith("Teo")
    await press("Select all")
    await press("Add to folder")
    await press("Choir", "menuitem")
    await press("Undo")

    expect(await listMemberNames(services, "Choir")).toEqual(["Dana", "Sam"])
  })

  test("deletes them after a confirmation", async () => {
    const { services } = await renderWithFolder()
    await startSelectingWith("Teo")
    await press(/^Sam, /, "checkbox")
    await press("Delete selected people")
    await press("Delete")

    expect(await listStored(services, "people")).toMatchObject([{ name: "Dana" }])
  })

  test("Select all during a search takes only the matches", async () => {
    await renderWithFolder()
    await press("More actions")
    await press("Select people", "menuitem")
    await typeInto("Search", "choir")
    await press("Select all")

    expect(screen.getByText("2 selected")).toBeOnTheScreen()
  })
})
