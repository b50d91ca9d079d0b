import { useEffect } from "react"

import { useEntitlementStore } from "@/lib/purchase/entitlement"
import { useRecordStore } from "@/lib/records/store"
import { useSettingsStore } from "@/lib/settings/store"
import { publishSnapshot } from "@/lib/watch/publishSnapshot"

import { useOnForeground } from "./useOnForeground"
import { useServices } from "./useServices"

function callOnChange<State>(keys: (keyof State)[], listener: () => void) {
  return (state: State, previousState: State) => {
    if (keys.some(key => state[key] !== previousState[key])) listener()
  }
}

/** Publishes a snapshot on launch, on foreground, and after each change that the watch shows. */
export function useWatchSync() {
  const services = useServices()

  useOnForeground(() => publishSnapshot(services))

  useEffect(() => {
    function handleChange() {
      publishSnapshot(services).catch((error: unknown) =>
        console.warn("Failed to publish the watch snapshot", error)
      )
    }
    const unsubscribers = [
      useRecordStore.subscribe(callOnChange(["people", "places", "encounters"], handleChange)),
      useSettingsStore.subscribe(
        callOnChange(["lockEnabled", "shareWithWatchWhenLocked", "language"], handleChange)
      ),
      useEntitlementStore.subscribe(callOnChange(["unlimited"], handleChange)),
    ]
    return () => unsubscribers.forEach(unsubscribe => unsubscribe())
  }, [services])
}
