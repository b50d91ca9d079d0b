import { useNotificationPermissionStore } from "@/lib/reminders/permission"
import { useSettingsStore } from "@/lib/settings/store"

/** "needsSetup" until both the privacy choice and the system's prompt have been answered. */
export function useNotificationStatus() {
  const permission = useNotificationPermissionStore(state => state.status)
  const hasAnswered = useSettingsStore(settings => settings.hasAnsweredNotificationPrompt)
  if (permission === null) return "loading"
  if (permission === "denied") return "denied"
  return permission === "granted" && hasAnswered ? "ready" : "needsSetup"
}
