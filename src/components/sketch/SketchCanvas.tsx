import { useState, type Dispatch, type Ref } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Svg, { Circle, Path, Rect } from "react-native-svg"

import { Text } from "@/components/ui/Text"
import {
  buildSmoothPath,
  DRAWING_SIZE,
  type DrawingAction,
  type Ink,
  type Point,
  type Stroke,
} from "@/lib/sketch/drawing"

import { useInkColors } from "./useInkColors"

/** The PNG has the canvas's size in device pixels: about 1,000 on a phone and on a tablet. */
const MAX_CANVAS_SIZE = 512
const STROKE_WIDTH = 8

type SketchCanvasProps = {
  svgRef: Ref<Svg>
  strokes: Stroke[]
  ink: Ink
  dispatch: Dispatch<DrawingAction>
}

/** The largest white square that fits the remaining space. */
export function SketchCanvas({ svgRef, strokes, ink, dispatch }: SketchCanvasProps) {
  const { t } = useTranslation()
  const [size, setSize] = useState(0)

  function toDrawingPoint({ x, y }: Point) {
    return { x: (x * DRAWING_SIZE) / size, y: (y * DRAWING_SIZE) / size }
  }

  const gesture = usePanGesture({
    testID: "sketch-gesture",
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    // `onBegin` also runs for a tap, which leaves a dot.
    onBegin: event => dispatch({ type: "beginStroke", ink, point: toDrawingPoint(event) }),
    onUpdate: event => dispatch({ type: "extendStroke", point: toDrawingPoint(event) }),
  })

  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height, MAX_CANVAS_SIZE)))
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t("sketch.canvas")}
          collapsable={false}
          className="overflow-hidden rounded-sheet bg-on-fill"
          style={{ width: size, height: size }}
        >
          <Svg
            ref={svgRef}
            width={size}
            height={size}
            viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`}
          >
            {/* A transparent PNG would hide black ink in the dark theme. */}
            <Rect width={DRAWING_SIZE} height={DRAWING_SIZE} fill="white" />
            {strokes.map((stroke, index) => (
              <StrokeShape key={index} stroke={stroke} />
            ))}
          </Svg>
          {strokes.length === 0 && (
            <View pointerEvents="none" className="absolute inset-0 justify-center p-6">
              <Text className="text-center text-scrim/60">{t("sketch.hint")}</Text>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  )
}

function StrokeShape({ stroke: { ink, points } }: { stroke: Stroke }) {
  const color = useInkColors()[ink]
  if (points.length === 1) {
    return <Circle cx={points[0].x} cy={points[0].y} r={STROKE_WIDTH * 0.75} fill={color} />
  }
  return (
    <Path
      d={buildSmoothPath(points)}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  )
}
