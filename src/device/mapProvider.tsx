import Constants from "expo-constants"
import { useEffect, useImperativeHandle, useRef, useState } from "react"
import { Platform, StyleSheet, View } from "react-native"
import NativeMapView, {
  Marker,
  PROVIDER_GOOGLE,
  type Camera,
  type MapMarker as NativeMarker,
} from "react-native-maps"

import type {
  MapCamera,
  MapMarker,
  MapPalette,
  MapProvider,
  MapViewProps,
} from "@/services/mapProvider"

const CAMERA_ANIMATION_MS = 350
/** Long enough for a marker's content to be laid out and drawn. */
const MARKER_TRACKING_MS = 400

const ANCHORS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } }

function toNativeCamera({ lat, lng, zoom }: MapCamera): Camera {
  // Android reads `heading` and `pitch` without checking that they are present.
  return { center: { latitude: lat, longitude: lng }, zoom, heading: 0, pitch: 0 }
}

function createMapStyle({ land, road, park, water, text }: MapPalette) {
  return [
    { elementType: "geometry", stylers: [{ color: land }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: text }] },
    { elementType: "labels.text.stroke", stylers: [{ color: road }] },
    { featureType: "administrative", elementType: "geometry.stroke", stylers: [{ color: text }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: road }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: park }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
  ]
}

function GoogleMarker({ marker }: { marker: MapMarker }) {
  const { coordinates, width, height, onPress } = marker
  const markerRef = useRef<NativeMarker>(null)
  // While tracking is on, the marker's bitmap is redrawn on every frame.
  const [isTracking, setIsTracking] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS)
    return () => clearTimeout(timer)
  }, [])

  function handlePress() {
    // A press opens an info window with the title, which the marker already shows.
    markerRef.current?.hideCallout()
    onPress?.()
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: coordinates.lat, longitude: coordinates.lng }}
      anchor={ANCHORS[marker.anchor]}
      // Google Maps gives screen readers the title, and never receives `accessibilityLabel`.
      title={marker.label}
      tracksViewChanges={isTracking}
      tappable={!!onPress}
      zIndex={onPress ? 1 : 0}
      onPress={handlePress}
    >
      <View collapsable={false} style={{ width, height }}>
        {marker.content}
      </View>
    </Marker>
  )
}

function GoogleMapView({
  ref,
  initialCamera,
  maxZoom,
  palette,
  markers = [],
  isStatic = false,
  onCameraChange,
}: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null)

  useImperativeHandle(ref, () => ({
    moveCamera: camera =>
      mapRef.current?.animateCamera(toNativeCamera(camera), { duration: CAMERA_ANIMATION_MS }),
  }))

  // The event's region is unusable across the 180th meridian: Android reports a negative
  // `longitudeDelta`, and iOS a `longitude` above 180.
  function reportCamera() {
    mapRef.current?.getCamera().then(
      ({ center, zoom = initialCamera.zoom }) =>
        onCameraChange?.({ lat: center.latitude, lng: center.longitude, zoom }),
      (error: unknown) => console.warn("Failed to read the map camera", error)
    )
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      maxZoomLevel={maxZoom}
      customMapStyle={createMapStyle(palette)}
      // `customMapStyle` alone sets the colours, so that they follow the app's theme.
      userInterfaceStyle="light"
      liteMode={isStatic}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={onCameraChange && reportCamera}
    >
      {markers.map(marker => (
        // A change of theme needs new bitmaps.
        <GoogleMarker key={`${marker.id} ${palette.land}`} marker={marker} />
      ))}
    </NativeMapView>
  )
}

export function createMapProvider(): MapProvider {
  return {
    isAvailable: Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true,
    MapView: GoogleMapView,
  }
}
