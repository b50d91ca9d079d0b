import { StackActions } from "@react-navigation/native"
import { useEffect } from "react"

import { openCapture } from "@/components/capture/openCapture"
import { closeAllOverlays, hasUnsavedOverlay } from "@/components/ui/overlay/overlayStore"
import { confirmDiscard } from "@/components/ui/overlay/showDialog"
import { useServices } from "@/hooks/useServices"
import { handleDeepLink, useRouteRequestStore, type RouteRequest } from "@/lib/launch/routeRequests"
import { useLockStore } from "@/lib/lock/store"

import { navigationRef } from "./navigationRef"

async function openRoute(request: RouteRequest) {
  // Capture opens over the current screen, so that nothing typed there is lost.
  if (request.type === "capture") return openCapture()
  if (request.type === "person") {
    return navigationRef.dispatch(StackActions.push("Person", { personId: request.personId }))
  }
  if (request.type === "quiz" && request.personId) {
    const scope = { type: "people" as const, personIds: [request.personId] }
    return navigationRef.dispatch(StackActions.push("QuizSession", { scope }))
  }
  if (hasUnsavedOverlay() && !(await confirmDiscard())) return
  closeAllOverlays()
  const screen = request.type === "quiz" ? "Quiz" : "FollowUps"
  navigationRef.navigate("Tabs", { screen }, { pop: true })
}

/** Follows deep links and notification taps once the navigator is ready and the app unlocked. */
export function useRouteRequests(isNavigatorReady: boolean) {
  const { links } = useServices()
  const request = useRouteRequestStore(state => state.request)
  const isLocked = useLockStore(state => state.isLocked)

  useEffect(() => {
    void links.getInitialUrl().then(handleDeepLink)
    return links.subscribe(handleDeepLink)
  }, [links])

  useEffect(() => {
    if (!request || !isNavigatorReady || isLocked) return
    useRouteRequestStore.setState({ request: null })
    void openRoute(request)
  }, [request, isNavigatorReady, isLocked])
}
