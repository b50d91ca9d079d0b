import { create } from "zustand"

import { updateSettings } from "@/lib/settings/store"
import type { Services } from "@/services"
import type { PermissionStatus } from "@/services/types"

type PermissionState = {
  /** Null until it has been read. */
  status: PermissionStatus | null
  canScheduleExactly: boolean
}

export const useNotificationPermissionStore = create<PermissionState>(() => ({
  status: null,
  canScheduleExactly: true,
}))

export async function refreshNotificationPermission({ notifier }: Services) {
  useNotificationPermissionStore.setState({
    status: await notifier.getPermission(),
    canScheduleExactly: await notifier.canScheduleExactly(),
  })
}

/** Stores the privacy choice first, so that nothing is scheduled under the wrong one. */
export async function completeNotificationSetup(services: Services, hideOnLockScreen: boolean) {
  await updateSettings(services, { hideOnLockScreen, hasAnsweredNotificationPrompt: true })
  await services.notifier.requestPermission()
  await refreshNotificationPermission(services)
}
