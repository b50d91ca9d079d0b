import { useEffect, useEffectEvent } from "react"

import { useServices } from "./useServices"

/** Calls `callback` on mount and each time the app becomes active. Logs a rejection. */
export function useOnForeground(callback: () => unknown) {
  const { appState } = useServices()
  const runCallback = useEffectEvent(() => {
    Promise.resolve(callback()).catch((error: unknown) =>
      console.warn("Foreground callback failed", error)
    )
  })

  useEffect(() => {
    runCallback()
    return appState.subscribe(status => {
      if (status === "active") runCallback()
    })
  }, [appState])
}
