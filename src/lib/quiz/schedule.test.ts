import type { QuizResult, QuizStat } from "@/lib/records/types"
import { DAY_MS, HOUR_MS } from "@/lib/time/durations"

import { applyAnswer, countDuePeople, isDue } from "./schedule"

const NOW = Date.UTC(2027, 0, 13)

function buildStat(fields: Partial<QuizStat>): QuizStat {
  return {
    personId: "dana",
    gotCount: 5,
    missedCount: 2,
    streak: 0,
    lastResult: "missed",
    nextDueAt: NOW,
    state: "learning",
    updatedAt: 0,
    ...fields,
  }
}

function buildAnswer(result: QuizResult) {
  return { personId: "dana", result, answeredAt: NOW }
}

test.each([
  ["without a stat", undefined, true],
  ["without a due time", buildStat({ nextDueAt: null }), true],
  ["at the due time", buildStat({ nextDueAt: NOW }), true],
  ["before the due time", buildStat({ nextDueAt: NOW + 1 }), false],
])("isDue %s", (_description, stat, expected) => {
  expect(isDue(stat, NOW)).toBe(expected)
})

test("the first answer creates a stat", () => {
  expect(applyAnswer(undefined, buildAnswer("got"))).toEqual({
    personId: "dana",
    gotCount: 1,
    missedCount: 0,
    streak: 1,
    lastResult: "got",
    nextDueAt: NOW + DAY_MS,
    state: "learning",
    updatedAt: NOW,
  })
})

test.each([
  [0, 1, "learning"],
  [1, 3, "learning"],
  [2, 7, "learning"],
  [3, 21, "known"],
  [4, 60, "known"],
  [9, 60, "known"],
])("got at streak %i is due in %i days and %s", (streak, dayCount, state) => {
  expect(applyAnswer(buildStat({ streak }), buildAnswer("got"))).toMatchObject({
    streak: streak + 1,
    nextDueAt: NOW + dayCount * DAY_MS,
    state,
  })
})

test("missed resets a known person who is not due", () => {
  const stat = buildStat({ streak: 5, state: "known", nextDueAt: NOW + DAY_MS })

  expect(applyAnswer(stat, buildAnswer("missed"))).toMatchObject({
    gotCount: 5,
    missedCount: 3,
    streak: 0,
    nextDueAt: NOW + HOUR_MS,
    state: "learning",
  })
})

test("got before the due time counts and keeps the schedule", () => {
  const stat = buildStat({ streak: 2, nextDueAt: NOW + HOUR_MS })

  expect(applyAnswer(stat, buildAnswer("got"))).toMatchObject({
    gotCount: 6,
    streak: 2,
    nextDueAt: NOW + HOUR_MS,
  })
})

test("alwaysApplies advances the schedule before the due time", () => {
  const stat = buildStat({ streak: 2, nextDueAt: NOW + HOUR_MS })

  expect(applyAnswer(stat, { ...buildAnswer("got"), alwaysApplies: true })).toMatchObject({
    streak: 3,
    nextDueAt: NOW + 7 * DAY_MS,
  })
})

test("an answer older than the stat does not move updatedAt back", () => {
  const stat = buildStat({ updatedAt: NOW + HOUR_MS })

  expect(applyAnswer(stat, buildAnswer("missed")).updatedAt).toBe(NOW + HOUR_MS)
})

test("the due count has people without a stat and leaves out those due later", () => {
  const quizStats = new Map([
    ["dana", buildStat({ nextDueAt: NOW })],
    ["teo", buildStat({ personId: "teo", nextDueAt: NOW + 1 })],
  ])

  expect(countDuePeople(5, quizStats, NOW)).toBe(4)
})
