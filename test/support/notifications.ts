import { registerBackgroundHandlers } from "@/lib/reminders/registerBackgroundHandlers"
import type { Settings } from "@/lib/settings/schema"
import { updateSettings } from "@/lib/settings/store"

import { createTestServices } from "./createTestServices"

/** An install whose user allowed notifications and chose "Show cues", wired as the entry file does. */
export async function createNotifyingServices(settings: Partial<Settings> = {}) {
  const services = await createTestServices()
  services.notifier.permission.status = "granted"
  await updateSettings(services, {
    hasAnsweredNotificationPrompt: true,
    hideOnLockScreen: false,
    ...settings,
  })
  registerBackgroundHandlers(services)
  return services
}
