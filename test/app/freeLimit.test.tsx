import { screen } from "@testing-library/react-native"

import { BACKUP_V1_TEXT, restoreContent } from "@test/fixtures/backups"
import { createTestServices } from "@test/support/createTestServices"
import { capturePerson, openPerson, press, renderApp, typeInto } from "@test/support/renderApp"
import { listStoredNames, seedPeople } from "@test/support/seed"

async function renderWithPeople(...names: string[]) {
  const services = await createTestServices()
  await seedPeople(
    services,
    names.map(name => ({ name }))
  )
  return renderApp(services)
}

async function deletePerson(name: string) {
  await openPerson(name)
  await press(/^More actions/)
  await press("Delete", "menuitem")
  await press("Delete")
}

test("deleting a person frees a slot", async () => {
  const services = await renderWithPeople("Dana", "Teo", "Priya")
  await deletePerson("Dana")
  await capturePerson("Orla")

  expect(await listStoredNames(services)).toEqual(["Teo", "Priya", "Orla"])
})

test("Undo brings a person back above the limit", async () => {
  const services = await renderWithPeople("Dana", "Teo", "Priya", "Orla")
  await deletePerson("Dana")
  await press("Undo")

  expect(await listStoredNames(services)).toHaveLength(4)
})

test("a person can be edited above the limit", async () => {
  const services = await renderWithPeople("Dana", "Teo", "Priya", "Orla")
  await openPerson("Dana")
  await press("Edit")
  await typeInto("Name", "Dana Whitfield")
  await press("Save")

  expect(await listStoredNames(services)).toContain("Dana Whitfield")
})

test("after a restore above the limit, a new person opens Upgrade", async () => {
  const services = await createTestServices()
  await restoreContent(services, BACKUP_V1_TEXT)
  await renderApp(services)
  await capturePerson("Quentin")

  expect(screen.getByRole("button", { name: /^Buy/ })).toBeOnTheScreen()
  expect(await listStoredNames(services)).toHaveLength(5)
})
