import { clamp } from "es-toolkit/math/clamp"

import type { Coordinates } from "@/services/locationProvider"
import type { MapCamera } from "@/services/mapProvider"

export type MapSize = { width: number; height: number }

/** Web Mercator, with the world as the unit square and y growing southwards. */
type WorldPoint = { x: number; y: number }

export const TILE_SIZE = 256
export const MAX_ZOOM = 19
/** Shows a few blocks. */
export const STREET_ZOOM = 16

const MAX_LATITUDE = 85.0511
/** Points kept free at the edges, so that a marker is neither cut off nor under the controls. */
const FIT_PADDING = { horizontal: 76, vertical: 100 }
const MIN_FIT_LENGTH = 64

/** Maps any longitude into [-180, 180). */
export function wrapLongitude(lng: number) {
  return lng - 360 * Math.floor((lng + 180) / 360)
}

export function getWorldSize(zoom: number) {
  return TILE_SIZE * 2 ** zoom
}

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(radians)) / (2 * Math.PI) }
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  const radians = Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI))
  return { lat: (radians * 180) / Math.PI, lng: wrapLongitude((x - 0.5) * 360) }
}

/** Allows for the rounding of a native map: a hundredth of a zoom level, and one point. */
export function isSameCamera(first: MapCamera, second: MapCamera) {
  const from = projectCoordinates(first)
  const to = projectCoordinates(second)
  const distance = Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(first.zoom)
  return Math.abs(first.zoom - second.zoom) < 0.01 && distance < 1
}

/** The shortest eastward arc that holds `longitudes`: the complement of their widest gap. */
function getLongitudeArc(longitudes: number[]) {
  const sortedLongitudes = Float64Array.from(longitudes).sort()
  let previous = (sortedLongitudes[sortedLongitudes.length - 1] ?? 0) - 360
  let widestGap = 0
  let west = 0
  for (const lng of sortedLongitudes) {
    if (lng - previous > widestGap) {
      widestGap = lng - previous
      west = lng
    }
    previous = lng
  }
  return { west, span: Math.max(0, 360 - widestGap) }
}

/** The closest camera, up to `maxZoom`, that shows all of `points`. There must be at least one. */
export function fitCamera(points: Coordinates[], size: MapSize, maxZoom = STREET_ZOOM): MapCamera {
  const { west, span } = getLongitudeArc(points.map(point => point.lng))
  const north = points.reduce((maximum, point) => Math.max(maximum, point.lat), -90)
  const south = points.reduce((minimum, point) => Math.min(minimum, point.lat), 90)
  const topLeft = projectCoordinates({ lat: north, lng: west })
  const bottomRight = projectCoordinates({ lat: south, lng: west + span })

  const getFittingZoom = (length: number, worldFraction: number) =>
    Math.log2(Math.max(length, MIN_FIT_LENGTH) / TILE_SIZE / worldFraction)
  const zoom = Math.min(
    getFittingZoom(size.width - 2 * FIT_PADDING.horizontal, bottomRight.x - topLeft.x),
    getFittingZoom(size.height - 2 * FIT_PADDING.vertical, bottomRight.y - topLeft.y)
  )
  return {
    ...unprojectPoint({ x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 }),
    zoom: clamp(zoom, 0, maxZoom),
  }
}

/** West, south, east, north. Across the 180th meridian, west or east lies beyond ±180. */
export function getBounds(camera: MapCamera, size: MapSize): [number, number, number, number] {
  const worldSize = getWorldSize(camera.zoom)
  const { x, y } = projectCoordinates(camera)
  const halfSpan = (180 * size.width) / worldSize
  const halfHeight = size.height / 2 / worldSize
  const south = y + halfHeight >= 1 ? -90 : unprojectPoint({ x, y: y + halfHeight }).lat
  const north = y - halfHeight <= 0 ? 90 : unprojectPoint({ x, y: y - halfHeight }).lat
  return [camera.lng - halfSpan, south, camera.lng + halfSpan, north]
}
