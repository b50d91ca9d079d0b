import type { Services } from "@/services"

export const PICTURE_FIELDS = ["photoUri", "sketchUri"] as const

export type PictureField = (typeof PICTURE_FIELDS)[number]

/** The person or open Capture form that receives a new picture. */
export type PictureTarget = {
  /** The id of the person or draft. Null for a form that has no draft yet. */
  ownerId: string | null
  /** Stores the reference to `fileName`, and deletes the picture that it replaces. */
  assign(fileName: string): Promise<void>
}

/** Writes an image under a new name, so that no cache can show the picture that it replaces. */
async function createImageFile(
  services: Services,
  extension: string,
  write: (fileName: string) => Promise<void>
) {
  const fileName = `${services.host.createUuid()}.${extension}`
  try {
    await write(fileName)
    return fileName
  } catch (error) {
    await services.imageStore.remove(fileName)
    throw error
  }
}

/** Resolves to the file name of the stored photo. */
export function storePhoto(services: Services, sourceUri: string) {
  return createImageFile(services, "jpg", fileName =>
    services.imageStore.importPhoto(sourceUri, fileName)
  )
}

/** Resolves to the file name of the stored sketch. */
export function storeSketch(services: Services, pngBase64: string) {
  return createImageFile(services, "png", fileName =>
    services.imageStore.writeBase64(fileName, pngBase64)
  )
}

/** Deletes the new file `fileName` when `target` cannot take it. */
export async function assignOrRemove(services: Services, target: PictureTarget, fileName: string) {
  try {
    await target.assign(fileName)
  } catch (error) {
    await services.imageStore.remove(fileName)
    throw error
  }
}
