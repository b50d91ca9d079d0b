import { useEffect, useState } from "react"

import { useServices } from "@/hooks/useServices"

/** True until the device is known to be offline. */
export function useIsOnline() {
  const { network } = useServices()
  const [isOnline, setIsOnline] = useState(true)

  useEffect(() => {
    network.isOnline().then(setIsOnline, console.warn)
    return network.subscribe(setIsOnline)
  }, [network])

  return isOnline
}
