import { useEffect, useEffectEvent } from "react"
import { BackHandler } from "react-native"

/** While `isEnabled`, the Android back button calls `onPress` instead of navigating. */
export function useBackButton(isEnabled: boolean, onPress: () => void) {
  const handlePress = useEffectEvent(onPress)

  useEffect(() => {
    if (!isEnabled) return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
