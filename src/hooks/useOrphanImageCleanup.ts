import { useEffect } from "react"

import { cleanUpImages } from "@/lib/images/cleanUpImages"

import { useServices } from "./useServices"

export function useOrphanImageCleanup() {
  const services = useServices()
  useEffect(() => {
    cleanUpImages(services).catch((error: unknown) =>
      console.warn("Failed to clean up images", error)
    )
  }, [services])
}
