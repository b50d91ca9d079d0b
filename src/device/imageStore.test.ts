import { Directory, File, Paths } from "expo-file-system"
import { ImageManipulator } from "expo-image-manipulator"

import { createImageStore } from "./imageStore"

// expo-file-system runs on its own in-memory mock.

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}))

const image = { saveAsync: jest.fn(), release: jest.fn() }
const context = { renderAsync: jest.fn(), release: jest.fn() }
const manipulate = ImageManipulator.manipulate as jest.Mock

async function writeCacheFile(directoryName: string, content: string) {
  new Directory(Paths.cache, directoryName).create({ idempotent: true })
  const file = new File(Paths.cache, directoryName, `${content}.jpg`)
  await file.write(content)
  return file
}

function listCacheFiles() {
  return Paths.cache.list().flatMap(entry => (entry instanceof Directory ? entry.list() : entry))
}

beforeEach(() => {
  jest.clearAllMocks()
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete()
  manipulate.mockReturnValue(context)
  context.renderAsync.mockResolvedValue(image)
  image.saveAsync.mockImplementation(() => writeCacheFile("ImageManipulator", "encoded"))
})

test("a photo is re-encoded within 1024 px as a JPEG of quality 0.8", async () => {
  const imageStore = createImageStore()
  const source = await writeCacheFile("ImagePicker", "original")
  await imageStore.importPhoto(source.uri, "dana.jpg")

  expect(manipulate).toHaveBeenCalledWith(source.uri, { maxWidth: 1024, maxHeight: 1024 })
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 })
  expect(await imageStore.readBase64("dana.jpg")).toBe(btoa("encoded"))
})

test.each(["Camera", "ImagePicker"])("an import from %s leaves no temporary file", async name => {
  const source = await writeCacheFile(name, "original")
  await createImageStore().importPhoto(source.uri, "dana.jpg")

  expect(listCacheFiles()).toEqual([])
})

test("an unreadable photo is refused and its temporary file deleted", async () => {
  context.renderAsync.mockRejectedValue(new Error("Cannot decode"))
  const source = await writeCacheFile("ImagePicker", "corrupt")

  await expect(createImageStore().importPhoto(source.uri, "dana.jpg")).rejects.toThrow("decode")
  expect(listCacheFiles()).toEqual([])
})

test("an import keeps a source that is not a temporary file", async () => {
  const source = await writeCacheFile("other", "original")
  await createImageStore().importPhoto(source.uri, "dana.jpg")

  expect(source.exists).toBe(true)
})

test("an import releases its native bitmaps", async () => {
  await createImageStore().importPhoto("content://photos/1", "dana.jpg")

  expect(image.release).toHaveBeenCalledTimes(1)
  expect(context.release).toHaveBeenCalledTimes(1)
})

test("a thumbnail is a data URI that leaves no temporary file", async () => {
  const thumbnailUri = await createImageStore().createThumbnail("dana.jpg", 96)

  expect(thumbnailUri).toBe(`data:image/jpeg;base64,${btoa("encoded")}`)
  expect(listCacheFiles()).toEqual([])
})

test("base64 content is stored as bytes in the document directory", async () => {
  await createImageStore().writeBase64("dana.png", btoa("png bytes"))

  expect(await new File(Paths.document, "images", "dana.png").text()).toBe("png bytes")
})

test("a stored file name resolves in a document directory that has moved", () => {
  const imageStore = createImageStore()
  const movedDirectory = new Directory("file:///moved/")
  const documentSpy = jest.spyOn(Paths, "document", "get").mockReturnValue(movedDirectory)

  expect(imageStore.getUri("dana.jpg")).toBe("file:///moved/images/dana.jpg")
  documentSpy.mockRestore()
})

test("a fresh install lists no files", async () => {
  expect(await createImageStore().list()).toEqual([])
})

test("removing a file twice removes only that file", async () => {
  const imageStore = createImageStore()
  await imageStore.writeBase64("dana.png", "")
  await imageStore.writeBase64("teo.png", "")
  await imageStore.remove("dana.png")
  await imageStore.remove("dana.png")

  expect(await imageStore.list()).toEqual(["teo.png"])
})

test.each(["", "..", "../SQLite/notebook.db", "a/b.jpg"])("fileName %j is refused", async name => {
  await expect(createImageStore().remove(name)).rejects.toThrow("plain file name")
})

test("only temporary files from before the launch are removed", async () => {
  await writeCacheFile("Camera", "stale")
  const currentFile = await writeCacheFile("Camera", "current")
  jest.spyOn(Date, "now").mockReturnValueOnce(currentFile.lastModified ?? NaN)
  await createImageStore().removeTemporaryFiles()

  expect(listCacheFiles().map(file => file.name)).toEqual(["current.jpg"])
})
