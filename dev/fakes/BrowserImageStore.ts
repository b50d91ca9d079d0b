import { FakeImageStore } from "@test/fakes/FakeImageStore"

const MAX_PHOTO_EDGE_PX = 1024
const JPEG_QUALITY = 0.8
const STORE_NAME = "images"

function waitForRequest<Result>(request: IDBRequest<Result>) {
  return new Promise<Result>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })
}

async function encodeJpeg(sourceUri: string, maxEdgePx: number) {
  const image = Object.assign(new Image(), { src: sourceUri })
  await image.decode()
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height))
  const canvas = Object.assign(document.createElement("canvas"), {
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  })
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL("image/jpeg", JPEG_QUALITY)
}

/** Scales images on a canvas, and mirrors `files` in IndexedDB so that they survive a reload. */
export class BrowserImageStore extends FakeImageStore {
  private constructor(private readonly database: IDBDatabase) {
    super()
  }

  static async open() {
    const request = indexedDB.open("namepeg-images")
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: "fileName" })
    const imageStore = new BrowserImageStore(await waitForRequest(request))
    const rows = await waitForRequest(imageStore.openObjectStore().getAll())
    for (const { fileName, base64 } of rows) imageStore.files.set(fileName, base64)
    return imageStore
  }

  override async importPhoto(sourceUri: string, fileName: string) {
    await super.importPhoto(await encodeJpeg(sourceUri, MAX_PHOTO_EDGE_PX), fileName)
  }

  override async writeBase64(fileName: string, base64: string) {
    await super.writeBase64(fileName, base64)
    await waitForRequest(this.openObjectStore().put({ fileName, base64 }))
  }

  override async createThumbnail(fileName: string, maxEdgePx = MAX_PHOTO_EDGE_PX) {
    return encodeJpeg(await super.createThumbnail(fileName), maxEdgePx)
  }

  override async remove(fileName: string) {
    await super.remove(fileName)
    await waitForRequest(this.openObjectStore().delete(fileName))
  }

  private openObjectStore() {
    return this.database.transaction(STORE_NAME, "readwrite").objectStore(STORE_NAME)
  }
}
