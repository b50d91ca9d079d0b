import { View } from "react-native"

import { STREET_ZOOM } from "@/lib/map/camera"
import type { Hue } from "@/lib/theme/hues"
import type { Coordinates } from "@/services/locationProvider"

import { PositionDot } from "./PositionDot"
import { ThemedMap } from "./ThemedMap"

/** A decorative picture of the streets around `pin`. */
export function MiniMap({ pin: { lat, lng }, hue }: { pin: Coordinates; hue: Hue }) {
  return (
    <View aria-hidden className="pointer-events-none h-24 bg-muted">
      <ThemedMap key={`${lat} ${lng}`} isStatic initialCamera={{ lat, lng, zoom: STREET_ZOOM }} />
      <PositionDot hue={hue} />
    </View>
  )
}
