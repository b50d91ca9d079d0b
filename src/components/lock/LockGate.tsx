import { useEffect, useLayoutEffect, type ReactNode } from "react"
import { View } from "react-native"

import { showToast } from "@/components/ui/toast/showToast"
import { useServices } from "@/hooks/useServices"
import { i18n } from "@/lib/i18n"
import { handleDeepLink } from "@/lib/launch/routeRequests"
import { startLockMonitor } from "@/lib/lock/startLockMonitor"
import { useLockStore } from "@/lib/lock/store"

import { LockCover } from "./LockCover"
import { useScreenProtection } from "./useScreenProtection"

/**
 * Mounts `children` at the first unlock. Later locks hide them without unmounting, so that typed
 * input, open sheets and the navigation state survive.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const services = useServices()
  const isLocked = useLockStore(state => state.isLocked)
  const hasBeenUnlocked = useLockStore(state => state.hasBeenUnlocked)
  const isPasscodeMissing = useLockStore(state => state.lastResult === "noPasscode")

  useLayoutEffect(() => startLockMonitor(services), [services])
  useScreenProtection()

  // The navigator listens for links once it is mounted.
  useEffect(() => {
    if (!hasBeenUnlocked) return services.links.subscribe(handleDeepLink)
  }, [hasBeenUnlocked, services])

  useEffect(() => {
    if (isPasscodeMissing) showToast({ message: i18n.t("lock.passcodeRemoved"), isError: true })
  }, [isPasscodeMissing])

  return (
    <View className="flex-1 bg-background">
      {hasBeenUnlocked && (
        // `display: "none"` would destroy the native views, and their scroll positions with them.
        <View
          aria-hidden={isLocked}
          collapsable={false}
          className="flex-1"
          style={{ opacity: isLocked ? 0 : 1, pointerEvents: isLocked ? "none" : "auto" }}
        >
          {children}
        </View>
      )}
      {isLocked && <LockCover />}
    </View>
  )
}
