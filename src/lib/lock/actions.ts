import { i18n } from "@/lib/i18n"
import { updateSettings } from "@/lib/settings/store"
import type { Services } from "@/services"
import type { AuthenticationResult } from "@/services/authenticator"

import { useLockStore } from "./store"

/** Never rejects: an error is a failed authentication. */
async function authenticate(services: Services, message: string): Promise<AuthenticationResult> {
  useLockStore.setState({ isPrompting: true })
  try {
    const cancelLabel = i18n.t("common.cancel")
    return await services.authenticator.authenticate({ message, cancelLabel })
  } catch (error) {
    console.warn("Authentication failed", error)
    return "failed"
  } finally {
    useLockStore.setState({ isPrompting: false })
  }
}

/** Without a device passcode nobody could ever authenticate, so that result opens the app too. */
function isAccessGranted(result: AuthenticationResult) {
  return result === "success" || result === "noPasscode"
}

export async function unlockApp(services: Services) {
  if (useLockStore.getState().isPrompting) return
  useLockStore.setState({ lastResult: null })
  const result = await authenticate(services, i18n.t("lock.prompts.unlock"))
  // Android's passcode screen puts the app in the background. Time spent there must not count.
  const isInBackground = useLockStore.getState().backgroundedAtMs !== null
  const backgroundedAtMs = isInBackground ? services.clock.getMonotonicMs() : null
  useLockStore.setState({ lastResult: result, backgroundedAtMs })
  if (!isAccessGranted(result)) return
  useLockStore.setState({
    isLocked: isInBackground,
    needsAuthentication: false,
    hasBeenUnlocked: true,
  })
}

/** Changes the setting after authentication. Resolves to "success" when it was changed. */
export async function setLockEnabled(
  services: Services,
  lockEnabled: boolean
): Promise<AuthenticationResult> {
  if (useLockStore.getState().isPrompting) return "cancelled"
  const message = i18n.t(lockEnabled ? "lock.prompts.turnOn" : "lock.prompts.turnOff")
  const result = await authenticate(services, message)
  if (lockEnabled ? result !== "success" : !isAccessGranted(result)) return result
  await updateSettings(
    services,
    lockEnabled ? { lockEnabled, hideOnLockScreen: true } : { lockEnabled }
  )
  useLockStore.setState({ lastResult: null })
  return "success"
}
