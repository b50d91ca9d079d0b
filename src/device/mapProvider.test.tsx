import { act, fireEvent, render, screen } from "@testing-library/react-native"
import Constants from "expo-constants"
import { createRef } from "react"

import type { MapMarker, MapViewHandle, MapViewProps } from "@/services/mapProvider"

import { createMapProvider } from "./mapProvider"

const mockMap = { animateCamera: jest.fn(), getCamera: jest.fn() }
const mockMarker = { hideCallout: jest.fn() }

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }))
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react")
  const { View } = jest.requireActual("react-native")
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap)
    return <View testID="map" {...props} />
  }
  function MockMarker({ ref, title, onPress, tracksViewChanges }) {
    useImperativeHandle(ref, () => mockMarker)
    return <View aria-label={title} {...{ onPress, tracksViewChanges }} />
  }
  return { __esModule: true, default: MockMapView, Marker: MockMarker, PROVIDER_GOOGLE: "google" }
})

const PALETTE = {
  land: "#2d2d37",
  road: "#202028",
  park: "#1b3426",
  water: "#1f2a4a",
  text: "#fff",
}
const MARKER: MapMarker = {
  id: "dana",
  coordinates: { lat: 1, lng: 2 },
  label: "Dana",
  width: 100,
  height: 44,
  anchor: "bottom",
  content: null,
}

function renderMap(props: Partial<MapViewProps> = {}) {
  const { MapView } = createMapProvider()
  const initialCamera = { lat: 1, lng: 2, zoom: 3 }
  return render(<MapView initialCamera={initialCamera} maxZoom={19} palette={PALETTE} {...props} />)
}

beforeEach(() => jest.useFakeTimers())

test.each([
  [{ ios: true, android: false }, true],
  [{ ios: false, android: true }, false],
  [undefined, false],
])("on iOS, hasGoogleMapsKey %j gives isAvailable %s", (hasGoogleMapsKey, expected) => {
  Object.assign(Constants, { expoConfig: { extra: { hasGoogleMapsKey } } })

  expect(createMapProvider().isAvailable).toBe(expected)
})

test("uses the Google provider in the colours of the palette", async () => {
  await renderMap()

  expect(screen.getByTestId("map").props).toMatchObject({
    provider: "google",
    customMapStyle: expect.arrayContaining([
      { elementType: "geometry", stylers: [{ color: PALETTE.land }] },
    ]),
  })
})

test("moveCamera passes the heading and pitch that Android requires", async () => {
  const ref = createRef<MapViewHandle>()
  await renderMap({ ref })
  ref.current?.moveCamera({ lat: 4, lng: 5, zoom: 6 })

  expect(mockMap.animateCamera).toHaveBeenCalledWith(
    { center: { latitude: 4, longitude: 5 }, zoom: 6, heading: 0, pitch: 0 },
    expect.anything()
  )
})

test("reports the camera, not the region, across the 180th meridian", async () => {
  const onCameraChange = jest.fn()
  mockMap.getCamera.mockResolvedValue({ center: { latitude: 0, longitude: -179.5 }, zoom: 8 })
  await renderMap({ onCameraChange })
  const region = { latitude: 0, longitude: 180.5, latitudeDelta: 2, longitudeDelta: -358 }
  await fireEvent(screen.getByTestId("map"), "regionChangeComplete", region)

  expect(onCameraChange).toHaveBeenCalledWith({ lat: 0, lng: -179.5, zoom: 8 })
})

test("a marker stops tracking view changes once it is drawn", async () => {
  await renderMap({ markers: [MARKER] })
  expect(screen.getByLabelText("Dana")).toHaveProp("tracksViewChanges", true)

  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(screen.getByLabelText("Dana")).toHaveProp("tracksViewChanges", false)
})

test("a press on a marker calls its handler", async () => {
  const onPress = jest.fn()
  await renderMap({ markers: [{ ...MARKER, onPress }] })
  await fireEvent.press(screen.getByLabelText("Dana"))

  expect(onPress).toHaveBeenCalledTimes(1)
})

test("a press on a marker leaves no info window open", async () => {
  mockMarker.hideCallout.mockClear()
  await renderMap({ markers: [MARKER] })
  await fireEvent.press(screen.getByLabelText("Dana"))

  expect(mockMarker.hideCallout).toHaveBeenCalledTimes(1)
})
