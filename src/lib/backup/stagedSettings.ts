import { readRecords, writeRecords } from "@/lib/records/access"
import type { RecordWriter } from "@/lib/records/RecordWriter"
import type { Settings } from "@/lib/settings/schema"
import { updateSettings } from "@/lib/settings/store"
import type { Services } from "@/services"

const METADATA_KEY = "stagedSettings"

/** Settings live outside SQLite. Staging them lets a restore commit in one transaction. */
export function stageSettings(writer: RecordWriter, settings: Partial<Settings>) {
  return writer.setMetadata(METADATA_KEY, JSON.stringify(settings))
}

/** Copies staged settings to their store. Never rejects: they stay staged for the next launch. */
export async function applyStagedSettings(services: Services) {
  try {
    const settingsJson = await readRecords(services, reader => reader.getMetadata(METADATA_KEY))
    if (settingsJson === null) return
    await updateSettings(services, JSON.parse(settingsJson))
    await writeRecords(services, writer => writer.setMetadata(METADATA_KEY, null))
  } catch (error) {
    console.warn("Failed to apply the restored settings", error)
  }
}
