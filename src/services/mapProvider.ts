import type { ComponentType, ReactNode, Ref } from "react"

import type { Coordinates } from "./locationProvider"

/** At `zoom`, the world is 256 × 2^zoom points wide. */
export type MapCamera = Coordinates & { zoom: number }

export type MapMarker = {
  /** Must change whenever `content` does, because a marker is drawn once, as a bitmap. */
  id: string
  coordinates: Coordinates
  label: string
  width: number
  height: number
  /** The part of the marker that lies on `coordinates`. */
  anchor: "bottom" | "center"
  content: ReactNode
  onPress?: () => void
}

/** Hex colours. */
export type MapPalette = Record<"land" | "road" | "park" | "water" | "text", string>

export type MapViewHandle = { moveCamera(camera: MapCamera): void }

export type MapViewProps = {
  ref?: Ref<MapViewHandle>
  initialCamera: MapCamera
  maxZoom: number
  palette: MapPalette
  markers?: MapMarker[]
  /** A picture that neither pans nor zooms. */
  isStatic?: boolean
  /** Called when the camera comes to rest. */
  onCameraChange?: (camera: MapCamera) => void
}

export interface MapProvider {
  /** False in a build without an API key, where mounting `MapView` would crash. */
  isAvailable: boolean
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>
}
