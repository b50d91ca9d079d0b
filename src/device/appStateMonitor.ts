import { AppState } from "react-native"

import type { AppStateMonitor, AppStatus } from "@/services/appStateMonitor"

function toAppStatus(state: string | null | undefined): AppStatus {
  return state === "active" || state === "background" ? state : "inactive"
}

export function createAppStateMonitor(): AppStateMonitor {
  return {
    getStatus: () => toAppStatus(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", state =>
        listener(toAppStatus(state))
      )
      return () => subscription.remove()
    },
  }
}
