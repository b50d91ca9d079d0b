import pLimit from "p-limit"
import { create } from "zustand"

import { applyLanguage } from "@/lib/i18n"
import type { Services } from "@/services"

import { DEFAULT_SETTINGS, type Settings } from "./schema"

const STORAGE_KEY = "settings"

const enqueue = pLimit(1)

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS)

async function publishSettings(services: Services, settings: Settings) {
  await applyLanguage(settings.language, services.host.getLanguageCodes())
  useSettingsStore.setState(settings)
  return settings
}

async function readStoredSettings({ keyValueStore }: Services): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? "{}") }
}

/** Fills the store and applies the language. A background handler calls it before using either. */
export function loadSettings(services: Services) {
  return enqueue(async () => publishSettings(services, await readStoredSettings(services)))
}

/** Stores `changes` and then updates the store. A failed write changes neither. */
export function updateSettings(services: Services, changes: Partial<Settings>) {
  return enqueue(async () => {
    const settings = { ...(await readStoredSettings(services)), ...changes }
    await services.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings))
    await publishSettings(services, settings)
  })
}
