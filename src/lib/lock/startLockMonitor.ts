import { useSettingsStore } from "@/lib/settings/store"
import { MINUTE_MS } from "@/lib/time/durations"
import type { Services } from "@/services"
import type { AppStatus } from "@/services/appStateMonitor"

import { unlockApp } from "./actions"
import { useLockStore } from "./store"

const LOCK_TIMEOUT_MS = MINUTE_MS

/** Locks the app now if the lock is on, and again after each timeout. Returns a stop function. */
export function startLockMonitor(services: Services) {
  const { appState, clock } = services
  const isLockEnabled = () => useSettingsStore.getState().lockEnabled
  // The system shows a prompt only for an active app, and a launch can begin in the background.
  let isLaunchPromptDue = isLockEnabled()

  // The content is hidden before the timeout is known, so that it never flashes on return.
  function handleBackground() {
    if (!isLockEnabled() || useLockStore.getState().backgroundedAtMs !== null) return
    useLockStore.setState({ isLocked: true, backgroundedAtMs: clock.getMonotonicMs() })
  }

  function handleActive() {
    const state = useLockStore.getState()
    const isTimedOut =
      state.backgroundedAtMs !== null &&
      clock.getMonotonicMs() - state.backgroundedAtMs >= LOCK_TIMEOUT_MS
    const needsAuthentication = state.needsAuthentication || (isTimedOut && isLockEnabled())
    useLockStore.setState({
      isLocked: needsAuthentication,
      needsAuthentication,
      backgroundedAtMs: null,
    })
    // Closing a prompt also makes the app active, so prompting on every return would loop.
    if (needsAuthentication && (isTimedOut || isLaunchPromptDue)) void unlockApp(services)
    isLaunchPromptDue = false
  }

  function handleStatus(status: AppStatus) {
    if (status === "background") handleBackground()
    if (status === "active") handleActive()
  }

  useLockStore.setState({
    isLocked: isLockEnabled(),
    needsAuthentication: isLockEnabled(),
    hasBeenUnlocked: !isLockEnabled(),
  })
  handleStatus(appState.getStatus())
  const unsubscribe = appState.subscribe(handleStatus)

  return () => {
    unsubscribe()
    // Android can keep the process after destroying the UI. The next mount is a launch.
    useLockStore.setState({ ...useLockStore.getInitialState(), isLocked: isLockEnabled() })
  }
}
