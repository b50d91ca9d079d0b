import { createTestServices } from "@test/support/createTestServices"
import { listStored, seedPerson } from "@test/support/seed"

import {
  addToFolder,
  createFolder,
  deleteFolder,
  DuplicateFolderNameError,
  renameFolder,
  restoreFolder,
} from "./actions"

test.each([
  ["École", "éCOLE"],
  ["Straße", "STRASSE"],
  ["Школа", "ШКОЛА"],
  ["Café", "Cafe\u0301"],
  ["Book club", " book   club "],
])("%s and %s are the same folder name", async (firstName, secondName) => {
  const services = await createTestServices()
  await createFolder(services, firstName)

  await expect(createFolder(services, secondName)).rejects.toThrow(DuplicateFolderNameError)
})

test("names that differ in an accent are different folders", async () => {
  const services = await createTestServices()
  await createFolder(services, "Papa")
  await createFolder(services, "Papá")

  expect(await listStored(services, "folders")).toHaveLength(2)
})

test("the limit of 40 counts code points", async () => {
  const name = "𠮷".repeat(40)

  expect(await createFolder(await createTestServices(), name)).toMatchObject({ name })
})

test("a folder can be renamed to another case of its own name", async () => {
  const services = await createTestServices()
  const folder = await createFolder(services, "choir")

  expect(await renameFolder(services, folder.id, "Choir")).toMatchObject({ name: "Choir" })
})

test("a folder cannot take another folder's name", async () => {
  const services = await createTestServices()
  await createFolder(services, "Choir")
  const folder = await createFolder(services, "Work")

  await expect(renameFolder(services, folder.id, "choir")).rejects.toThrow(DuplicateFolderNameError)
})

test("adding a member again does not repeat the folder", async () => {
  const services = await createTestServices()
  const folder = await createFolder(services, "Choir")
  const person = await seedPerson(services, { name: "Dana", folderIds: [folder.id] })
  await addToFolder(services, folder.id, [person.id])

  expect(await listStored(services, "people")).toMatchObject([{ folderIds: [folder.id] }])
})

test("deleting a folder keeps a member's other folders", async () => {
  const services = await createTestServices()
  const choir = await createFolder(services, "Choir")
  const work = await createFolder(services, "Work")
  await seedPerson(services, { name: "Dana", folderIds: [choir.id, work.id] })
  await deleteFolder(services, choir.id)

  expect(await listStored(services, "people")).toMatchObject([{ folderIds: [work.id] }])
})

test("undoing a deletion gives the members to a new folder of the same name", async () => {
  const services = await createTestServices()
  const folder = await createFolder(services, "Choir")
  await seedPerson(services, { name: "Dana", folderIds: [folder.id] })
  const deletedFolder = await deleteFolder(services, folder.id)
  const newFolder = await createFolder(services, "choir")

  await restoreFolder(services, deletedFolder)

  expect(await listStored(services, "people")).toMatchObject([{ folderIds: [newFolder.id] }])
})
