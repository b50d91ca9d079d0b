import { useFocusEffect } from "@react-navigation/native"
import { omit } from "es-toolkit/object/omit"
import { useCallback, useId, useState } from "react"
import type { LayoutChangeEvent } from "react-native"
import { create } from "zustand"

/** The heights of the views that are stacked at the bottom of the focused screen. */
const useFooterStore = create<{ heightsById: Record<string, number> }>(() => ({ heightsById: {} }))

/**
 * Returns the `onLayout` handler for a view at the bottom of a screen. Toasts stay above that view
 * while its screen is focused. The view's margins are not measured.
 */
export function useToastClearance() {
  const id = useId()
  const [height, setHeight] = useState(0)

  useFocusEffect(
    useCallback(() => {
      useFooterStore.setState(state => ({ heightsById: { ...state.heightsById, [id]: height } }))
      return () =>
        useFooterStore.setState(state => ({ heightsById: omit(state.heightsById, [id]) }))
    }, [id, height])
  )

  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => setHeight(layout.height)
}

/** The total height of the focused screen's views that use `useToastClearance`. */
export function useFooterHeight() {
  return useFooterStore(({ heightsById }) =>
    Object.values(heightsById).reduce((total, height) => total + height, 0)
  )
}
