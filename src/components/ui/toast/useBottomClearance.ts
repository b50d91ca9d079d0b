import { useSyncExternalStore } from "react"

import { navigationRef } from "@/navigation/navigationRef"
import type { RootStackParamList, TabParamList } from "@/navigation/routes"

type RouteName = keyof RootStackParamList | keyof TabParamList

const GAP = 12
const TAB_BAR_HEIGHT = 57
const BUTTON_ROW_HEIGHT = 80
const SHUTTER_ROW_HEIGHT = 120

/** The height of the controls fixed to the bottom of each screen that has any. */
const FOOTER_HEIGHTS: Partial<Record<RouteName, number>> = {
  People: TAB_BAR_HEIGHT + BUTTON_ROW_HEIGHT,
  Quiz: TAB_BAR_HEIGHT + BUTTON_ROW_HEIGHT,
  FollowUps: TAB_BAR_HEIGHT,
  Settings: TAB_BAR_HEIGHT,
  Folder: BUTTON_ROW_HEIGHT,
  QuizSession: BUTTON_ROW_HEIGHT,
  Picture: BUTTON_ROW_HEIGHT,
  Sketch: BUTTON_ROW_HEIGHT,
  Camera: SHUTTER_ROW_HEIGHT,
  PhotoRound: SHUTTER_ROW_HEIGHT,
}

function subscribeToNavigation(onChange: () => void) {
  return navigationRef.addListener("state", onChange)
}

function getFooterHeight() {
  const routeName = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined
  return FOOTER_HEIGHTS[routeName as RouteName] ?? 0
}

/** The distance above the safe area at which a toast clears the current screen's controls. */
export function useBottomClearance() {
  return useSyncExternalStore(subscribeToNavigation, getFooterHeight) + GAP
}
