import { Directory, File, Paths } from "expo-file-system"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"

import type { ImageStore } from "@/services/imageStore"

const MAX_PHOTO_EDGE_PX = 1024
const JPEG_QUALITY = 0.8
const FILE_NAME_PATTERN = /^\w[\w.-]*$/
/** Where expo-camera, expo-image-picker and expo-image-manipulator write, under the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ["Camera", "ImagePicker", "ImageManipulator"]

function getImageDirectory() {
  return new Directory(Paths.document, "images")
}

function getImageFile(fileName: string) {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new Error(`fileName must be a plain file name, got ${JSON.stringify(fileName)}`)
  }
  return new File(getImageDirectory(), fileName)
}

function listFiles(directory: Directory) {
  return directory.exists ? directory.list().filter(entry => entry instanceof File) : []
}

function deleteIfPresent(file: File) {
  if (file.exists) file.delete()
}

function isTemporary(uri: string) {
  const directoryName = uri.split("/").at(-2) ?? ""
  return uri.startsWith("file:") && TEMPORARY_DIRECTORY_NAMES.includes(directoryName)
}

/**
 * Writes an upright JPEG without metadata to a temporary file. The load bounds only scale down,
 * unlike `resize`, and avoid decoding the full-size bitmap.
 */
async function encodeJpeg(sourceUri: string, maxEdgePx: number) {
  const bounds = { maxWidth: maxEdgePx, maxHeight: maxEdgePx }
  const context = ImageManipulator.manipulate(sourceUri, bounds)
  try {
    const image = await context.renderAsync()
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release())
    return uri
  } finally {
    context.release()
  }
}

/** Passes the encoded file to `consume`, and then deletes it unless it was moved. */
async function withJpeg<Result>(
  sourceUri: string,
  maxEdgePx: number,
  consume: (file: File) => Promise<Result>
) {
  const temporaryUri = await encodeJpeg(sourceUri, maxEdgePx)
  try {
    return await consume(new File(temporaryUri))
  } finally {
    deleteIfPresent(new File(temporaryUri))
  }
}

export function createImageStore(): ImageStore {
  const launchedAt = Date.now()

  return {
    getUri: fileName => getImageFile(fileName).uri,

    async importPhoto(sourceUri, fileName) {
      try {
        const destination = getImageFile(fileName)
        getImageDirectory().create({ idempotent: true })
        await withJpeg(sourceUri, MAX_PHOTO_EDGE_PX, file => file.move(destination))
      } finally {
        if (isTemporary(sourceUri)) deleteIfPresent(new File(sourceUri))
      }
    },

    async writeBase64(fileName, base64) {
      const file = getImageFile(fileName)
      getImageDirectory().create({ idempotent: true })
      await file.write(base64, { encoding: "base64" })
    },

    readBase64: async fileName => getImageFile(fileName).base64(),

    async createThumbnail(fileName, maxEdgePx) {
      const base64 = await withJpeg(getImageFile(fileName).uri, maxEdgePx, file => file.base64())
      return `data:image/jpeg;base64,${base64}`
    },

    list: async () => listFiles(getImageDirectory()).map(file => file.name),

    remove: async fileName => deleteIfPresent(getImageFile(fileName)),

    async removeTemporaryFiles() {
      for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
        for (const file of listFiles(new Directory(Paths.cache, directoryName))) {
          if ((file.lastModified ?? 0) < launchedAt) file.delete()
        }
      }
    },
  }
}
