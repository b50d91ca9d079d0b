import { createContext, use } from "react"

export const NowContext = createContext(0)

/**
 * The time for rendering. It advances with each clock tick, on return to the foreground and after
 * each write. An event handler reads `clock.getNow()` instead.
 */
export function useNow() {
  return use(NowContext)
}
