import { difference } from "es-toolkit/array/difference"

import { removeUnusedImages } from "@/lib/images/removeUnusedImages"
import { finalizeDeletion } from "@/lib/people/deletePeople"
import { writeRecords } from "@/lib/records/access"
import type { Services } from "@/services"

import { updateBackupHistory } from "./backupHistory"
import { listImageFileNames } from "./imageFileNames"
import { mergeRecords } from "./mergeRecords"
import { discardBackup, type StagedBackup } from "./stageBackup"
import { applyStagedSettings, stageSettings } from "./stagedSettings"

export type RestoreMode = "merge" | "replace"

async function checkStagedImages({ imageStore }: Services, backup: StagedBackup) {
  const [missingFileName] = difference(backup.stagedFileNames, await imageStore.list())
  if (missingFileName) throw new Error(`Staged image ${missingFileName} no longer exists`)
}

/** Returns the records from before the transaction. */
function commitBackup(services: Services, backup: StagedBackup, mode: RestoreMode) {
  return writeRecords(services, async writer => {
    const previousRecords = await writer.getAll()
    const lists = mode === "merge" ? mergeRecords(previousRecords, backup.records) : backup.records
    await writer.removeAll()
    await writer.putAll(lists)
    if (mode === "replace") await stageSettings(writer, backup.settings)
    return previousRecords
  })
}

/**
 * Commits `backup` in one transaction, whatever the free limit, and only then deletes the images
 * that it replaced. A rejection means that nothing changed. Either way `backup` is consumed.
 */
export async function restoreBackup(services: Services, backup: StagedBackup, mode: RestoreMode) {
  try {
    await checkStagedImages(services, backup)
    await finalizeDeletion(services)
    const { people: previousPeople } = await commitBackup(services, backup, mode)

    await applyStagedSettings(services)
    await removeUnusedImages(services, listImageFileNames(previousPeople.values()))
    if (mode === "replace" || previousPeople.size === 0) {
      // The file holds everything that the device now has.
      await updateBackupHistory(services, { lastBackupAt: backup.exportedAt })
    }
  } finally {
    await discardBackup(services, backup)
  }
}
