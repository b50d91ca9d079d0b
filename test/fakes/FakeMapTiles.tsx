import { range } from "es-toolkit/math"
import { StyleSheet } from "react-native"
import Svg, { G, Path } from "react-native-svg"

import { getWorldSize, projectCoordinates, type MapSize } from "@/lib/map/camera"
import type { MapCamera, MapPalette } from "@/services/mapProvider"

const PATTERN_SIZE = 512

// Each line leaves the pattern where it enters on the opposite edge, so that copies join up.
const MAIN_ROADS =
  "M0 110 200 84 380 128 512 110M0 330 150 350 340 300 512 330M90 0 130 200 70 380 90 512M400 0 360 180 424 400 400 512"
const SIDE_STREETS =
  "M0 220 128 208 365 198 512 220M250 0 232 92 250 322 270 420 250 512M0 420 72 392M73 400 270 420 422 392 512 420M96 30 246 20M476 116 460 320M180 206 196 338"
const PARKS = "M262 218 356 212 378 290 340 284 268 302ZM120 44 226 36 216 72 128 80Z"
const RIVER = "M0 468C90 468 130 490 220 486S400 468 512 468"

type FakeMapTilesProps = { camera: MapCamera; size: MapSize; palette: MapPalette }

/** An invented street pattern that moves with `camera` and repeats at every zoom. */
export function FakeMapTiles({ camera, size, palette }: FakeMapTilesProps) {
  const scale = 2 ** (camera.zoom - Math.round(camera.zoom))
  const step = PATTERN_SIZE * scale
  const { x, y } = projectCoordinates(camera)

  function listOffsets(worldPosition: number, length: number) {
    const start = (length / 2 - worldPosition * getWorldSize(camera.zoom)) % step
    return range(-1, Math.ceil(length / step) + 1).map(index => start + index * step)
  }

  return (
    <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
      {listOffsets(x, size.width).flatMap((left, column) =>
        listOffsets(y, size.height).map((top, row) => (
          <G
            key={`${column} ${row}`}
            transform={`translate(${left} ${top}) scale(${scale})`}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={PARKS} fill={palette.park} stroke={palette.park} strokeWidth={6} />
            <Path d={RIVER} stroke={palette.water} strokeWidth={26} strokeLinecap="butt" />
            <Path d={SIDE_STREETS} stroke={palette.road} strokeWidth={4} />
            <Path d={MAIN_ROADS} stroke={palette.road} strokeWidth={9} />
          </G>
        ))
      )}
    </Svg>
  )
}
