import type { MapProvider } from "@/services/mapProvider"

export function createMapProvider(): MapProvider {
  throw new Error("Not implemented")
}
