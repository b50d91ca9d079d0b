import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"

import { confirmDiscard } from "./overlay/showDialog"

/** Asks before the screen is left with unsaved changes. Returns a function that leaves without asking. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation()
  const isLeavingAllowed = useRef(false)

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return (leave: () => void = navigation.goBack) => {
    isLeavingAllowed.current = true
    leave()
  }
}
