import { clearBackupHistory } from "@/lib/backup/backupHistory"
import { clearDrafts } from "@/lib/capture/drafts"
import { usePendingDeletionStore } from "@/lib/people/pendingDeletion"
import { writeRecords } from "@/lib/records/access"
import { clearInvalidMessages } from "@/lib/watch/invalidMessages"
import type { Services } from "@/services"

/**
 * Keeps the settings, the purchase and the processed event ids. A failed transaction changes
 * nothing. After a later failure, another call removes what is left.
 */
export async function deleteAllData(services: Services) {
  await writeRecords(services, async writer => {
    await writer.removeAll()
    await clearInvalidMessages(writer)
  })
  usePendingDeletionStore.setState({ records: null })
  await clearDrafts(services)
  await clearBackupHistory(services)
  for (const fileName of await services.imageStore.list()) {
    await services.imageStore.remove(fileName)
  }
}
