import { useEffect, useState } from "react"

import { useServices } from "@/hooks/useServices"

type CameraStatus = "requesting" | "denied" | "starting" | "ready" | "failed"

/** Asks for the camera on mount, and notices a permission granted later in the system settings. */
export function useCameraStatus() {
  const { camera, appState } = useServices()
  const [status, setStatus] = useState<CameraStatus>("requesting")

  useEffect(() => {
    function handleError(error: unknown) {
      console.warn("Failed to get the camera permission", error)
      setStatus("failed")
    }

    if (status === "requesting") {
      camera
        .requestPermission()
        .then(permission => setStatus(permission === "granted" ? "starting" : "denied"))
        .catch(handleError)
    }
    if (status !== "denied") return
    return appState.subscribe(appStatus => {
      if (appStatus !== "active") return
      camera
        .getPermission()
        .then(permission => permission === "granted" && setStatus("starting"))
        .catch(handleError)
    })
  }, [appState, camera, status])

  return {
    status,
    handleReady: () => setStatus("ready"),
    handleError(message: string) {
      console.warn("The camera did not start", message)
      setStatus("failed")
    },
    retry: () => setStatus("requesting"),
  }
}
