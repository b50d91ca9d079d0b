import { buildSmoothPath, EMPTY_DRAWING, reduceDrawing, type DrawingAction } from "./drawing"

const BEGIN: DrawingAction = { type: "beginStroke", ink: "red", point: { x: 0, y: 0 } }

function drawStrokes(...actions: DrawingAction[]) {
  return actions.reduce(reduceDrawing, EMPTY_DRAWING).strokes
}

test("a finger at rest leaves a single point", () => {
  const strokes = drawStrokes(BEGIN, { type: "extendStroke", point: { x: 1, y: 1 } })

  expect(strokes).toEqual([{ ink: "red", points: [{ x: 0, y: 0 }] }])
})

test("undo removes the whole last stroke and no other", () => {
  const extend: DrawingAction = { type: "extendStroke", point: { x: 9, y: 9 } }

  expect(drawStrokes(BEGIN, extend, BEGIN, extend, { type: "undo" })).toEqual(
    drawStrokes(BEGIN, extend)
  )
})

test("undo after clear restores every stroke", () => {
  expect(drawStrokes(BEGIN, BEGIN, { type: "clear" }, { type: "undo" })).toHaveLength(2)
})

test("a path curves through midpoints and ends at the last point", () => {
  const path = buildSmoothPath([
    { x: 0, y: 0 },
    { x: 10, y: 0 },
    { x: 10, y: 20 },
  ])

  expect(path).toBe("M0.0 0.0 Q10.0 0.0 10.0 10.0 Q10.0 20.0 10.0 20.0")
})
