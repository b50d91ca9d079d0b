import pLimit from "p-limit"
import { create } from "zustand"

import type { Services } from "@/services"

export type BackupHistory = {
  lastBackupAt: number | null
  /** When the user last dismissed the suggestion to back up. */
  dismissedAt: number | null
}

const STORAGE_KEY = "backupHistory"

const EMPTY_HISTORY: BackupHistory = { lastBackupAt: null, dismissedAt: null }

const enqueue = pLimit(1)

/** `history` is null until it is loaded. */
export const useBackupHistoryStore = create<{ history: BackupHistory | null }>(() => ({
  history: null,
}))

async function readStoredHistory({ keyValueStore }: Services): Promise<BackupHistory> {
  return { ...EMPTY_HISTORY, ...JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? "{}") }
}

export function loadBackupHistory(services: Services) {
  return enqueue(async () => {
    useBackupHistoryStore.setState({ history: await readStoredHistory(services) })
  })
}

/** Never rejects: a backup or restore has succeeded even when its date cannot be stored. */
export function updateBackupHistory(services: Services, changes: Partial<BackupHistory>) {
  return enqueue(async () => {
    const history = { ...(await readStoredHistory(services)), ...changes }
    useBackupHistoryStore.setState({ history })
    await services.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(history))
  }).catch((error: unknown) => console.warn("Failed to store the backup history", error))
}

/** Forgets past backups, and deletes the copies of backups and PDFs that are still in the cache. */
export function clearBackupHistory(services: Services) {
  return enqueue(async () => {
    await services.documentTransfer.removeTemporaryFiles()
    await services.keyValueStore.removeItem(STORAGE_KEY)
    useBackupHistoryStore.setState({ history: EMPTY_HISTORY })
  })
}
