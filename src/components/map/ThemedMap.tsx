import { useServices } from "@/hooks/useServices"
import { useThemeColors } from "@/hooks/useThemeColors"
import { MAX_ZOOM } from "@/lib/map/camera"
import type { MapViewProps } from "@/services/mapProvider"

/** The device's map in the theme's colours. Render it only when `maps.isAvailable`. */
export function ThemedMap(props: Omit<MapViewProps, "palette" | "maxZoom">) {
  const { MapView } = useServices().maps
  const colors = useThemeColors()
  const palette = {
    land: colors.muted,
    road: colors.card,
    park: colors["green-surface"],
    water: colors["blue-surface"],
    text: colors["muted-foreground"],
  }
  return <MapView {...props} palette={palette} maxZoom={MAX_ZOOM} />
}
