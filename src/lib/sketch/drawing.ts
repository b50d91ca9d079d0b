export const INKS = ["black", "blue", "red", "green", "purple"] as const

export type Ink = (typeof INKS)[number]

/** The width and height of the drawing's coordinate system, whatever its size on screen. */
export const DRAWING_SIZE = 512

/** A finger at rest keeps reporting positions this close to the last one. */
const MIN_POINT_DISTANCE = 2

export type Point = { x: number; y: number }

export type Stroke = { ink: Ink; points: [Point, ...Point[]] }

type Drawing = {
  strokes: Stroke[]
  /** The values of `strokes` that Undo returns to, latest last. */
  history: Stroke[][]
}

export type DrawingAction =
  | { type: "beginStroke"; ink: Ink; point: Point }
  | { type: "extendStroke"; point: Point }
  | { type: "undo" }
  | { type: "clear" }

export const EMPTY_DRAWING: Drawing = { strokes: [], history: [] }

function extendStroke(drawing: Drawing, point: Point): Drawing {
  const stroke = drawing.strokes.at(-1)
  const lastPoint = stroke?.points.at(-1)
  if (!stroke || !lastPoint) return drawing
  if (Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_POINT_DISTANCE) return drawing
  const extendedStroke: Stroke = { ...stroke, points: [...stroke.points, point] }
  return { ...drawing, strokes: [...drawing.strokes.slice(0, -1), extendedStroke] }
}

export function reduceDrawing(drawing: Drawing, action: DrawingAction): Drawing {
  const { strokes, history } = drawing
  switch (action.type) {
    case "beginStroke":
      return {
        strokes: [...strokes, { ink: action.ink, points: [action.point] }],
        history: [...history, strokes],
      }
    case "extendStroke":
      return extendStroke(drawing, action.point)
    case "undo":
      return { strokes: history.at(-1) ?? [], history: history.slice(0, -1) }
    case "clear":
      return { strokes: [], history: [...history, strokes] }
  }
}

function formatPoint({ x, y }: Point) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`
}

/** SVG path data: quadratic curves between the midpoints, with each point as the control point. */
export function buildSmoothPath([firstPoint, ...otherPoints]: Stroke["points"]) {
  const curves = otherPoints.map((point, index) => {
    const nextPoint = otherPoints[index + 1] ?? point
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 }
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`
  })
  return [`M${formatPoint(firstPoint)}`, ...curves].join(" ")
}
