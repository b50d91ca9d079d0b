import { getDocumentAsync } from "expo-document-picker"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"

import { files, openUris } from "@test/fixtures/mockFileSystem"

import { createDocumentTransfer } from "./documentTransfer"

jest.mock("expo-file-system", () => jest.requireActual("@test/fixtures/mockFileSystem"))
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }))
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const PICKED_URI = "file:///cache/DocumentPicker/copy.json"

const transfer = createDocumentTransfer()

beforeEach(() => files.clear())

async function createFile(text: string) {
  const file = await transfer.createJsonFile("backup.json")
  await file.append(text)
  return file
}

async function pickFile(text: string) {
  files.set(PICKED_URI, text)
  const assets = [{ uri: PICKED_URI, name: "backup.json", lastModified: 0 }]
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets })
  return (await transfer.pickFile())!
}

test("appends to a file", async () => {
  await (await createFile("{")).append("}")
  expect([...files.values()]).toEqual(["{}"])
})

test("shares the file under its name as JSON", async () => {
  await (await createFile("{}")).share()
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/backup\.json$/), {
    mimeType: "application/json",
    UTI: "public.json",
  })
})

test("removing a file leaves another of the same name", async () => {
  const firstFile = await createFile("first")
  await createFile("second")
  await firstFile.remove()
  expect([...files.values()]).toEqual(["second"])
})

test("on iOS a shared file is deleted at once", async () => {
  const file = await createFile("{}")
  await file.share()
  await file.remove()
  expect(files.size).toBe(0)
})

test("on Android a shared file stays for 10 minutes", async () => {
  jest.useFakeTimers()
  jest.replaceProperty(Platform, "OS", "android")
  const file = await createFile("{}")
  await file.share()
  await file.remove()
  expect(files.size).toBe(1)
  jest.advanceTimersByTime(10 * 60_000)
  expect(files.size).toBe(0)
})

test("offers files of every type", async () => {
  await pickFile("{}")
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: true })
})

test("a cancelled picker gives null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })
  expect(await transfer.pickFile()).toBeNull()
})

test("reads a picked file in chunks", async () => {
  const file = await pickFile("abc")
  const chunks = [await file.read(2), await file.read(2), await file.read(2)]
  expect(chunks.map(chunk => new TextDecoder().decode(chunk))).toEqual(["ab", "c", ""])
})

test("removing a picked file closes and deletes it", async () => {
  const file = await pickFile("abc")
  await file.read(1)
  await file.remove()
  expect([files.size, openUris.size]).toEqual([0, 0])
})

test("deletes what an earlier launch left, and nothing else", async () => {
  await createFile("{}")
  files.set(PICKED_URI, "{}")
  files.set("file:///cache/Print/people.pdf", "pdf")
  files.set("file:///cache/Camera/photo.jpg", "photo")
  await transfer.removeTemporaryFiles()
  expect([...files.values()]).toEqual(["photo"])
})
