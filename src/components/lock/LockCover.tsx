import Lock from "lucide-react-native/icons/lock"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler, Keyboard, View } from "react-native"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { useBackButton } from "@/hooks/useBackButton"
import { useServices } from "@/hooks/useServices"
import { unlockApp } from "@/lib/lock/actions"
import { useLockStore } from "@/lib/lock/store"

/** Replaces the content until unlock, in the app switcher, and behind Android's system dialogs. */
export function LockCover() {
  const { t } = useTranslation()
  const services = useServices()
  const { needsAuthentication, isPrompting, lastResult } = useLockStore()
  const message = t(lastResult === "failed" ? "lock.failed" : "lock.message")

  useBackButton(true, () => BackHandler.exitApp())

  // A short absence keeps the keyboard. After a timeout no hidden field may hold or take focus.
  useEffect(() => {
    if (!needsAuthentication) return
    Keyboard.dismiss()
    const subscription = Keyboard.addListener("keyboardDidShow", () => Keyboard.dismiss())
    return () => subscription.remove()
  }, [needsAuthentication])

  return (
    <View className="absolute inset-0">
      <Screen>
        <EmptyState
          icon={Lock}
          title={t(needsAuthentication ? "lock.title" : "lock.hidden")}
          message={needsAuthentication ? message : undefined}
        />
        {/* The fixed height keeps the badge still when the button appears. */}
        <View className="min-h-[70px] px-4 pb-4">
          {needsAuthentication && !isPrompting && (
            <Button
              variant="raised"
              label={t("common.retry")}
              onPress={() => void unlockApp(services)}
            />
          )}
        </View>
      </Screen>
    </View>
  )
}
