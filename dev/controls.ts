import { updateBackupHistory } from "@/lib/backup/backupHistory"
import { saveEntitlement } from "@/lib/purchase/entitlement"
import { writeRecords } from "@/lib/records/access"
import type { RecordLists } from "@/lib/records/types"
import { refreshNotificationPermission } from "@/lib/reminders/permission"
import type { Settings } from "@/lib/settings/schema"
import { updateSettings } from "@/lib/settings/store"

import type { DevServices } from "./createDevServices"
import { createSampleRecords } from "./samples/createSampleRecords"
import { generateRecords } from "./samples/generateRecords"
import { SAMPLE_SKETCH } from "./samples/sampleSketch"

/** What the control panel, the browser tests and the benchmarks do to the running app. */
export function createControls(services: DevServices) {
  async function unlock() {
    await services.billing.buy()
    await saveEntitlement(services, {
      unlimited: true,
      purchasedAt: services.clock.getNow(),
      receiptRef: "sample",
    })
  }

  async function loadRecords(lists: Partial<RecordLists>) {
    await unlock()
    services.notifier.permission.status = "granted"
    await updateSettings(services, { hasAnsweredNotificationPrompt: true })
    await refreshNotificationPermission(services)
    await writeRecords(services, writer => writer.putAll(lists))
  }

  return {
    services,
    unlock,
    loadRecords,
    async loadSamples() {
      await services.imageStore.writeBase64(SAMPLE_SKETCH.fileName, SAMPLE_SKETCH.drawBase64())
      await loadRecords(createSampleRecords(services.clock.getNow(), SAMPLE_SKETCH.fileName))
      await updateBackupHistory(services, { lastBackupAt: services.clock.getNow() })
    },
    loadGenerated: (personCount: number, seed = 1) =>
      loadRecords(generateRecords({ personCount, seed, now: services.clock.getNow() })),
    removeAllRecords: () => writeRecords(services, writer => writer.removeAll()),
    updateSettings: (changes: Partial<Settings>) => updateSettings(services, changes),
  }
}

export type Controls = ReturnType<typeof createControls>

declare global {
  interface Window {
    namepeg: Controls
  }
}
