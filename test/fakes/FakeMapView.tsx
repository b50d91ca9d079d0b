import { clamp } from "es-toolkit/math"
import { useImperativeHandle, useRef, useState } from "react"
import { Pressable, Text, View, type GestureResponderEvent } from "react-native"

import {
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
  wrapLongitude,
  type MapSize,
} from "@/lib/map/camera"
import type { MapCamera, MapMarker, MapViewProps } from "@/services/mapProvider"

import { FakeMapTiles } from "./FakeMapTiles"

const ZOOM_BUTTONS = [
  { label: "Zoom in", symbol: "+", step: 1 },
  { label: "Zoom out", symbol: "−", step: -1 },
]

/** The marker's frame in the view, or null when it is outside the view. */
function getMarkerFrame(marker: MapMarker, camera: MapCamera, size: MapSize) {
  const { coordinates, width, height, anchor } = marker
  const worldSize = getWorldSize(camera.zoom)
  const offsetX = (wrapLongitude(coordinates.lng - camera.lng) / 360) * worldSize
  const offsetY = (projectCoordinates(coordinates).y - projectCoordinates(camera).y) * worldSize
  const left = size.width / 2 + offsetX - width / 2
  const top = size.height / 2 + offsetY - (anchor === "bottom" ? height : height / 2)
  const isVisible = left > -width && left < size.width && top > -height && top < size.height
  return isVisible ? { left, top, width, height } : null
}

/** Draws the markers on an invented street pattern. Dragging pans, and two buttons zoom. */
export function FakeMapView({
  ref,
  initialCamera,
  maxZoom,
  palette,
  markers = [],
  isStatic,
  onCameraChange,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera)
  const [size, setSize] = useState<MapSize>({ width: 0, height: 0 })
  const dragStart = useRef({ pageX: 0, pageY: 0, camera })

  function moveCamera(target: MapCamera) {
    const nextCamera = { ...target, zoom: clamp(target.zoom, 0, maxZoom) }
    setCamera(nextCamera)
    onCameraChange?.(nextCamera)
  }

  function getDraggedCamera({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const start = dragStart.current
    const worldSize = getWorldSize(start.camera.zoom)
    const center = projectCoordinates(start.camera)
    const x = center.x - (pageX - start.pageX) / worldSize
    const y = center.y - (pageY - start.pageY) / worldSize
    return { ...unprojectPoint({ x, y }), zoom: start.camera.zoom }
  }

  useImperativeHandle(ref, () => ({ moveCamera }))

  return (
    <View
      testID="map"
      className="absolute inset-0 select-none overflow-hidden"
      style={{ backgroundColor: palette.land }}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onStartShouldSetResponder={() => !isStatic}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        dragStart.current = { pageX, pageY, camera }
      }}
      onResponderMove={event => setCamera(getDraggedCamera(event))}
      onResponderRelease={event => moveCamera(getDraggedCamera(event))}
    >
      <FakeMapTiles camera={camera} size={size} palette={palette} />
      {markers.map(marker => {
        const frame = getMarkerFrame(marker, camera, size)
        return (
          frame && (
            <Pressable
              key={marker.id}
              role={marker.onPress ? "button" : "img"}
              aria-label={marker.label}
              className="absolute"
              style={frame}
              onPress={marker.onPress}
            >
              {marker.content}
            </Pressable>
          )
        )
      })}
      {!isStatic && (
        <View className="absolute bottom-2.5 right-2.5 flex-row overflow-hidden rounded-control bg-card">
          {ZOOM_BUTTONS.map(({ label, symbol, step }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={label}
              className="size-11 items-center justify-center active:opacity-60"
              onPress={() => moveCamera({ ...camera, zoom: camera.zoom + step })}
            >
              <Text className="font-sans text-[22px] text-foreground">{symbol}</Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  )
}
