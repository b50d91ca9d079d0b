import { useDraftStore } from "@/lib/capture/drafts"
import { usePendingDeletionStore } from "@/lib/people/pendingDeletion"
import { readRecords } from "@/lib/records/access"
import type { Services } from "@/services"

/**
 * Deletes those of `fileNames` that no person, draft or pending Undo refers to. Never rejects:
 * the change that released them is already committed, and the next launch removes what is left.
 */
export async function removeUnusedImages(services: Services, fileNames: (string | null)[]) {
  const candidates = fileNames.filter(fileName => fileName !== null)
  if (candidates.length === 0) return
  try {
    const people = await readRecords(services, async reader => [
      ...(await reader.listWhere("people", "photoUri", candidates)),
      ...(await reader.listWhere("people", "sketchUri", candidates)),
    ])
    const owners = [
      ...people,
      ...useDraftStore.getState().drafts.map(draft => draft.values),
      ...(usePendingDeletionStore.getState().records?.people ?? []),
    ]
    const usedFileNames = new Set(owners.flatMap(owner => [owner.photoUri, owner.sketchUri]))
    for (const fileName of candidates) {
      if (!usedFileNames.has(fileName)) await services.imageStore.remove(fileName)
    }
  } catch (error) {
    console.warn("Failed to remove unused images", error)
  }
}
