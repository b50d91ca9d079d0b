import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapPin from "lucide-react-native/icons/map-pin"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PositionDot } from "@/components/map/PositionDot"
import { ThemedMap } from "@/components/map/ThemedMap"
import { useLocateUser } from "@/components/map/useLocateUser"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useToastClearance } from "@/components/ui/toast/toastClearance"
import { useServices } from "@/hooks/useServices"
import { STREET_ZOOM } from "@/lib/map/camera"
import { selectEntries } from "@/lib/people/entries"
import { getDistanceM } from "@/lib/places/distance"
import { hasPin } from "@/lib/places/placeDetails"
import { useRecordStore } from "@/lib/records/store"
import type { Person } from "@/lib/records/types"
import { getHue } from "@/lib/theme/hues"
import type { Coordinates } from "@/services/locationProvider"
import type { MapCamera, MapViewHandle } from "@/services/mapProvider"

type PinFieldProps = {
  person: Person
  pin: Coordinates | null
  onChange: (pin: Coordinates | null) => void
}

const WORLD_CAMERA: MapCamera = { lat: 20, lng: 0, zoom: 1 }
const TOWN_ZOOM = 13
/** A map reports its first camera with rounding errors, which are not a move by the user. */
const MIN_MOVE_M = 1

/** Starts a new pin in the town of the latest one. */
function getStartingCamera(): MapCamera {
  const place = selectEntries(useRecordStore.getState())
    .map(entry => entry.place)
    .find(hasPin)
  return place ? { lat: place.lat, lng: place.lng, zoom: TOWN_ZOOM } : WORLD_CAMERA
}

/** Adds, moves and removes a pin. The pin stays at the centre while the map moves under it. */
export function PinField({ person, pin, onChange }: PinFieldProps) {
  const { t } = useTranslation()
  const handleFooterLayout = useToastClearance()
  const { maps } = useServices()
  const mapRef = useRef<MapViewHandle>(null)
  const [initialZoom, setInitialZoom] = useState(STREET_ZOOM)
  const { isLocating, locateUser } = useLocateUser(coordinates => {
    setInitialZoom(STREET_ZOOM)
    onChange(coordinates)
    mapRef.current?.moveCamera({ ...coordinates, zoom: STREET_ZOOM })
  })

  function addPinOnMap() {
    const { zoom, ...coordinates } = getStartingCamera()
    setInitialZoom(zoom)
    onChange(coordinates)
  }

  const removeButton = (
    <Button hue="red" isCompact label={t("places.edit.removePin")} onPress={() => onChange(null)} />
  )

  if (!pin || !maps.isAvailable) {
    return (
      <EmptyState
        icon={pin ? MapPin : MapPinOff}
        hue="teal"
        title={t(pin ? "common.pinnedLocation" : "places.edit.noPin")}
        message={
          pin
            ? `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`
            : t("places.edit.noPinMessage", { name: person.name })
        }
      >
        <Button
          isCompact
          icon={LocateFixed}
          label={t("places.edit.useMyLocation")}
          isLoading={isLocating}
          onPress={locateUser}
        />
        {maps.isAvailable && (
          <Button variant="plain" isCompact label={t("places.edit.choose")} onPress={addPinOnMap} />
        )}
        {pin && removeButton}
      </EmptyState>
    )
  }

  return (
    <View className="flex-1 gap-3 px-4">
      <Card className="flex-1 bg-muted">
        <ThemedMap
          ref={mapRef}
          initialCamera={{ ...pin, zoom: initialZoom }}
          onCameraChange={({ lat, lng }) => {
            if (getDistanceM(pin, { lat, lng }) >= MIN_MOVE_M) onChange({ lat, lng })
          }}
        />
        <PositionDot hue={getHue(person.id)} />
        <IconButton
          icon={LocateFixed}
          label={t("places.edit.useMyLocation")}
          color="blue-label"
          className="absolute right-2.5 top-2.5 shadow-sm"
          disabled={isLocating}
          onPress={locateUser}
        />
      </Card>
      <View className="gap-3 pb-3" onLayout={handleFooterLayout}>
        <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.4}>
          {t("places.edit.moveHint")}
        </Text>
        {removeButton}
      </View>
    </View>
  )
}
