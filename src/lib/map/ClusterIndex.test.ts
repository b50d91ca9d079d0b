import fc from "fast-check"

import type { MapCamera } from "@/services/mapProvider"
import { buildEntry, listNames } from "@test/support/buildEntry"

import { fitCamera, MAX_ZOOM } from "./camera"
import { ClusterIndex, getClusterIndex, getExpansionCamera } from "./ClusterIndex"

const SIZE = { width: 358, height: 430 }
const CAFE = { lat: 38.7139, lng: -9.1394 }
const PORTO = { lat: 41.1405, lng: -8.6131 }

function getClusters(entries: Parameters<typeof getClusterIndex>[0], camera: MapCamera) {
  return new ClusterIndex(entries).getVisibleClusters(camera, SIZE)
}

test("a person met several times at one spot is counted once", () => {
  const entries = [buildEntry("Dana", CAFE, CAFE, { ...CAFE, lat: CAFE.lat + 0.0001 })]

  expect(getClusters(entries, { ...CAFE, zoom: 16 })).toMatchObject([{ entries }])
})

test("each meeting in another town has its own pin", () => {
  const clusters = getClusters([buildEntry("Dana", CAFE, PORTO)], fitCamera([CAFE, PORTO], SIZE))

  expect(clusters.map(cluster => cluster.coordinates)).toEqual(
    expect.arrayContaining([CAFE, PORTO])
  )
})

test("one person's merged pins are drawn at their latest meeting", () => {
  expect(getClusters([buildEntry("Dana", PORTO, CAFE)], { ...CAFE, zoom: 2 })).toMatchObject([
    { coordinates: PORTO },
  ])
})

test("people a few metres apart share one spot", () => {
  const entries = [buildEntry("Dana", CAFE), buildEntry("Teo", { ...CAFE, lat: CAFE.lat + 0.0001 })]

  expect(getClusters(entries, { ...CAFE, zoom: MAX_ZOOM })).toMatchObject([{ expansionZoom: null }])
})

test("the index is built once for one array of entries", () => {
  const entries = [buildEntry("Dana", CAFE)]

  expect(getClusterIndex(entries)).toBe(getClusterIndex(entries))
})

test.each([
  ["a town", CAFE],
  ["the 180th meridian", { lat: -16.8, lng: 180 }],
])("pressing clusters around %s reaches everyone", (_description, center) => {
  function listReachableNames(index: ClusterIndex, camera: MapCamera, pins = index.pins): string[] {
    return index
      .getVisibleClusters(camera, SIZE)
      .filter(cluster => pins.includes(cluster.pins[0]))
      .flatMap(cluster =>
        cluster.expansionZoom === null
          ? listNames(cluster.entries)
          : listReachableNames(index, getExpansionCamera(cluster, SIZE), cluster.pins)
      )
  }
  const offset = fc
    .tuple(fc.integer({ min: -9, max: 9 }), fc.integer({ min: 1, max: 5 }))
    .map(([digit, exponent]) => digit / 10 ** exponent)

  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { minLength: 1, size: "medium" }), offsets => {
      const entries = offsets.map(([latOffset, lngOffset], index) => {
        const lng = center.lng + lngOffset
        const place = { lat: center.lat + latOffset, lng: lng > 180 ? lng - 360 : lng }
        return buildEntry(`Person ${index}`, place)
      })
      const index = new ClusterIndex(entries)

      expect(new Set(listReachableNames(index, fitCamera(index.pins, SIZE)))).toEqual(
        new Set(listNames(entries))
      )
    }),
    { seed: 1 }
  )
})
