import { createContext, use } from "react"

type OverlayHandle = {
  id: number
  close: () => void
  isClosing: boolean
  /** True while it is the top overlay of the focused screen. */
  isActive: boolean
}

export const OverlayContext = createContext<OverlayHandle | null>(null)

/** The sheet or dialog that the calling component is in. */
export function useOverlay() {
  const overlay = use(OverlayContext)
  if (!overlay) throw new Error("useOverlay must be called inside an element passed to openOverlay")
  return overlay
}
