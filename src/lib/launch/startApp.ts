import { applyStagedSettings } from "@/lib/backup/stagedSettings"
import { loadDrafts } from "@/lib/capture/drafts"
import { loadEntitlement } from "@/lib/purchase/entitlement"
import { loadFirstPage } from "@/lib/records/load"
import { loadSettings } from "@/lib/settings/store"
import type { Services } from "@/services"

import { processNativeEvents } from "./processNativeEvents"

/** Everything that must finish before the first screen renders. */
export async function startApp(services: Services) {
  await Promise.all([loadSettings(services), loadEntitlement(services)])
  await applyStagedSettings(services)
  void services.documentTransfer.removeTemporaryFiles()
  await processNativeEvents(services).catch((error: unknown) =>
    console.warn("Failed to read the native event queue", error)
  )
  await Promise.all([loadFirstPage(services), loadDrafts(services)])
}
