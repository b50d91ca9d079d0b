import { createSilenceDetector } from "./silenceDetector"

const BUFFER_DURATION_MS = 100

/** Takes runs of [levelDb, durationMs]. Returns null when speech never ends. */
function findEndTimeMs(runs: [number, number][]) {
  const hasSpeechEnded = createSilenceDetector()
  const levelsDb = runs.flatMap(([levelDb, durationMs]) =>
    Array<number>(durationMs / BUFFER_DURATION_MS).fill(levelDb)
  )
  const index = levelsDb.findIndex((levelDb, bufferIndex) =>
    hasSpeechEnded(levelDb, (bufferIndex + 1) * BUFFER_DURATION_MS)
  )
  return index === -1 ? null : (index + 1) * BUFFER_DURATION_MS
}

// prettier-ignore
test.each<[string, [number, number][], number | null]>([
  ["speech ends 1.2 s into silence", [[-60, 2000], [-20, 1000], [-60, 3000]], 4200],
  ["speech ends in a loud room", [[-32, 500], [-15, 1000], [-32, 3000]], 2700],
  ["a short pause does not end speech", [[-20, 500], [-60, 800], [-20, 500], [-60, 3000]], 3000],
  ["a quiet room is not speech", [[-58, 1000], [-80, 5000]], null],
  ["a click is not speech", [[-60, 200], [-10, 100], [-60, 5000]], null],
])("%s", (_description, runs, expectedTimeMs) => {
  expect(findEndTimeMs(runs)).toBe(expectedTimeMs)
})
