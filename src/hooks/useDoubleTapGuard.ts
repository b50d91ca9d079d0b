import { useEffect, useState } from "react"

const GUARD_DURATION_MS = 250

/**
 * For a button that another replaces at the same position. After `startGuard`, `pointerEvents`
 * keeps the second tap of a double tap from reaching the new button.
 */
export function useDoubleTapGuard() {
  const [isGuarding, setIsGuarding] = useState(false)

  useEffect(() => {
    if (!isGuarding) return
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isGuarding])

  return {
    pointerEvents: isGuarding ? ("none" as const) : ("auto" as const),
    startGuard: () => setIsGuarding(true),
  }
}
