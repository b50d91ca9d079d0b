import { create } from "zustand"

export type RouteRequest =
  | { type: "capture" }
  | { type: "person"; personId: string }
  /** Without `personId`, the due queue. */
  | { type: "quiz"; personId?: string }
  | { type: "followUps" }

/** A request from outside the UI. It waits here until the navigator is ready and the app unlocked. */
export const useRouteRequestStore = create<{ request: RouteRequest | null }>(() => ({
  request: null,
}))

export function requestRoute(request: RouteRequest) {
  useRouteRequestStore.setState({ request })
}

/** Ignores every URL but `namepeg://capture`. */
export function handleDeepLink(url: string | null) {
  if (url && /^namepeg:\/\/\/?capture\/?(\?.*)?$/i.test(url)) requestRoute({ type: "capture" })
}
