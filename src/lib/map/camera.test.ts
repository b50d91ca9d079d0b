import fc from "fast-check"

import { fitCamera, getBounds, STREET_ZOOM, wrapLongitude } from "./camera"

const SIZE = { width: 358, height: 430 }

test("one point is shown at street level", () => {
  expect(fitCamera([{ lat: 38.7, lng: -9.1 }], SIZE)).toEqual({
    lat: expect.closeTo(38.7, 6),
    lng: expect.closeTo(-9.1, 6),
    zoom: STREET_ZOOM,
  })
})

test("points across the 180th meridian fit as closely as points across the prime meridian", () => {
  const fitLongitudes = (...longitudes: number[]) =>
    fitCamera(
      longitudes.map(lng => ({ lat: -17, lng })),
      SIZE
    )

  expect(fitLongitudes(179, -177)).toEqual({
    lat: expect.closeTo(-17),
    lng: expect.closeTo(-179),
    zoom: expect.closeTo(fitLongitudes(-1, 3).zoom),
  })
})

test("bounds across the 180th meridian span the short way", () => {
  const [west, , east] = getBounds({ lat: 0, lng: 179.5, zoom: 8 }, { width: 512, height: 512 })

  expect([west, east]).toEqual([expect.closeTo(178.09), expect.closeTo(180.91)])
})

test("the bounds of a fitted camera contain every point", () => {
  const point = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  })
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), points => {
      const camera = fitCamera(points, SIZE)
      const [west, south, east, north] = getBounds(camera, SIZE)
      for (const { lat, lng } of points) {
        expect(Math.abs(wrapLongitude(lng - camera.lng))).toBeLessThanOrEqual((east - west) / 2)
        expect(lat).toBeGreaterThanOrEqual(south)
        expect(lat).toBeLessThanOrEqual(north)
      }
    }),
    { seed: 1, numRuns: 500 }
  )
})
