import type { Coordinates } from "@/services/locationProvider"

const EARTH_RADIUS_M = 6_371_000
const RADIANS_PER_DEGREE = Math.PI / 180

/** The great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates) {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2
  const longitudeTerm =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE) *
    Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeTerm)))
}
