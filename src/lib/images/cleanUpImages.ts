import { create } from "zustand"

import type { Services } from "@/services"

import { recoverPickedPhoto } from "./libraryPhotos"
import { removeUnusedImages } from "./removeUnusedImages"

const useCleanupStore = create(() => ({ hasStarted: false }))

/**
 * Removes the files that a crash left behind. It runs once per process and lists the files first:
 * a capture or restore that starts later writes files that nothing refers to yet.
 */
export async function cleanUpImages(services: Services) {
  if (useCleanupStore.getState().hasStarted) return
  useCleanupStore.setState({ hasStarted: true })

  await removeUnusedImages(services, await services.imageStore.list())
  // The recovered photo is one of the temporary files.
  await recoverPickedPhoto(services).finally(() => services.imageStore.removeTemporaryFiles())
}
