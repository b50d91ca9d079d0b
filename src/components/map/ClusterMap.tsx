import LocateFixed from "lucide-react-native/icons/locate-fixed"
import Scan from "lucide-react-native/icons/scan"
import { useEffect, useEffectEvent, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { useOpenPerson } from "@/hooks/useOpenPerson"
import { fitCamera, isSameCamera, STREET_ZOOM, type MapSize } from "@/lib/map/camera"
import { getExpansionCamera, type Cluster, type ClusterIndex } from "@/lib/map/ClusterIndex"
import type { Coordinates } from "@/services/locationProvider"
import type { MapMarker, MapViewHandle } from "@/services/mapProvider"

import { createClusterMarker } from "./clusterMarkers"
import { POSITION_DOT_SIZE, PositionDot } from "./PositionDot"
import { ThemedMap } from "./ThemedMap"
import { useLocateUser } from "./useLocateUser"

type ClusterMapProps = {
  index: ClusterIndex
  /** The camera fits the pins again when it changes. */
  query: string
  size: MapSize
  /** Called for a cluster of several people that no zoom splits. */
  onOpenSpot: (cluster: Cluster) => void
}

export function ClusterMap({ index, query, size, onOpenSpot }: ClusterMapProps) {
  const { t } = useTranslation()
  const openPerson = useOpenPerson()
  const mapRef = useRef<MapViewHandle>(null)
  const [initialCamera] = useState(() => fitCamera(index.pins, size))
  const [camera, setCamera] = useState(initialCamera)
  const fittedCamera = useRef(initialCamera)
  const [userPosition, setUserPosition] = useState<Coordinates | null>(null)
  const { isLocating, locateUser } = useLocateUser(coordinates => {
    setUserPosition(coordinates)
    mapRef.current?.moveCamera({ ...coordinates, zoom: STREET_ZOOM })
  })

  function fitAllPins() {
    if (index.pins.length === 0) return
    fittedCamera.current = fitCamera(index.pins, size)
    mapRef.current?.moveCamera(fittedCamera.current)
  }

  const handleQueryChange = useEffectEvent(fitAllPins)
  useEffect(() => handleQueryChange(), [query])

  // A rotation or a banner resizes the map. A camera that the user has moved stays where it is.
  const handleResize = useEffectEvent(() => {
    if (isSameCamera(camera, fittedCamera.current)) fitAllPins()
  })
  useEffect(() => handleResize(), [size.width, size.height])

  function openCluster(cluster: Cluster) {
    if (cluster.entries.length === 1) openPerson(cluster.pins[0].entry.person.id)
    else if (cluster.expansionZoom === null) onOpenSpot(cluster)
    else mapRef.current?.moveCamera(getExpansionCamera(cluster, size))
  }

  const clusterMarkers = index
    .getVisibleClusters(camera, size)
    .map(cluster => ({ ...createClusterMarker(t, cluster), onPress: () => openCluster(cluster) }))
  const userMarker: MapMarker | null = userPosition && {
    id: "user",
    coordinates: userPosition,
    label: t("map.youAreHere"),
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    anchor: "center",
    content: <PositionDot hue="blue" />,
  }

  return (
    <>
      <ThemedMap
        ref={mapRef}
        initialCamera={initialCamera}
        markers={userMarker ? [userMarker, ...clusterMarkers] : clusterMarkers}
        onCameraChange={setCamera}
      />
      <View className="absolute right-2.5 top-2.5 flex-row-reverse gap-2">
        <IconButton
          icon={LocateFixed}
          label={t("map.myLocation")}
          color="blue-label"
          className="shadow-sm"
          disabled={isLocating}
          onPress={locateUser}
        />
        <IconButton
          icon={Scan}
          label={t("map.fitAll")}
          className="shadow-sm"
          onPress={fitAllPins}
        />
      </View>
    </>
  )
}
