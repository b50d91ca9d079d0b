import { range } from "es-toolkit/math"
import fc from "fast-check"

import { indexRecords } from "@/lib/records/RecordReader"
import { EMPTY_RECORDS } from "@/lib/records/store"
import type { QuizResult, Records } from "@/lib/records/types"
import { buildPerson, buildQuizStat } from "@dev/samples/buildPerson"

import { DUE_SCOPE } from "./scope"
import {
  addAnswer,
  BATCH_SIZE,
  createSession,
  includeUnidentifiable,
  listPendingCards,
  listUnidentifiableIds,
  reconcileSession,
  removeAnswer,
  startNextBatch,
  type QuizSession,
  type SessionCard,
} from "./session"

const NOW = 1000

/** People "0", "1" and so on, most recently met first. */
function buildRecords(personCount: number, dueAtById: Record<string, number> = {}): Records {
  const people = range(personCount).map(index =>
    buildPerson({ id: String(index), name: `Person ${index}`, hook: `Row ${index}`, metAt: -index })
  )
  const quizStats = people.flatMap(person => {
    const dueAt = dueAtById[person.id]
    return dueAt === undefined ? [] : buildQuizStat(person, 1, 0, dueAt)
  })
  return {
    ...EMPTY_RECORDS,
    people: indexRecords("people", people),
    quizStats: indexRecords("quizStats", quizStats),
  }
}

function answerNext(session: QuizSession, result: QuizResult) {
  return addAnswer(session, { ...(listPendingCards(session)[0] as SessionCard), result })
}

function listPendingIds(session: QuizSession) {
  return listPendingCards(session).map(card => card.personId)
}

describe("the due scope", () => {
  test("asks due people, most recently met first", () => {
    const session = createSession(DUE_SCOPE, buildRecords(3, { 1: NOW + 1 }), NOW)

    expect(listPendingIds(session)).toEqual(["0", "2"])
  })

  test("does not repeat a missed card", () => {
    const session = answerNext(createSession(DUE_SCOPE, buildRecords(2), NOW), "missed")

    expect(listPendingIds(session)).toEqual(["1"])
  })

  test("adds a person who becomes due behind the current card", () => {
    const records = buildRecords(2, { 0: NOW + 1 })
    const session = createSession(DUE_SCOPE, records, NOW)

    expect(listPendingIds(reconcileSession(session, records, NOW + 1))).toEqual(["1", "0"])
  })

  test("does not reopen a finished batch for a person who becomes due", () => {
    const records = buildRecords(2, { 0: NOW + 1 })
    const session = answerNext(createSession(DUE_SCOPE, records, NOW), "got")

    expect(reconcileSession(session, records, NOW + 1)).toBe(session)
  })

  test("drops a card that was answered elsewhere", () => {
    const session = createSession(DUE_SCOPE, buildRecords(2), NOW)
    const reconciled = reconcileSession(session, buildRecords(2, { 0: NOW + 1 }), NOW)

    expect(listPendingIds(reconciled)).toEqual(["1"])
  })
})

describe("a chosen scope", () => {
  test("is shuffled", () => {
    const records = buildRecords(200)
    const [first, second] = range(2).map(() => createSession({ type: "all" }, records, NOW))

    expect(first?.queuedIds).not.toEqual(second?.queuedIds)
  })

  test("does not repeat a lone card", () => {
    const session = createSession({ type: "people", personIds: ["0"] }, buildRecords(2), NOW)

    expect(listPendingIds(answerNext(session, "missed"))).toEqual([])
  })

  test("withdraws the repeat when its miss is undone", () => {
    const session = createSession({ type: "all" }, buildRecords(2), NOW)
    const answer = { ...(listPendingCards(session)[0] as SessionCard), result: "missed" as const }
    const undone = removeAnswer(addAnswer(session, answer), answer)

    expect(listPendingCards(undone)).toEqual(listPendingCards(session))
  })

  test("drops the answer and the repeat of a deleted person", () => {
    const session = answerNext(createSession({ type: "all" }, buildRecords(2), NOW), "missed")

    expect(reconcileSession(session, EMPTY_RECORDS, NOW)).toMatchObject({
      batchIds: [],
      answers: [],
    })
  })

  test("asks everyone once, in batches that end with their missed cards", () => {
    const property = fc.property(
      fc.array(fc.boolean(), { minLength: 2, maxLength: 35, size: "max" }),
      misses => {
        const records = buildRecords(misses.length)
        const askedIds: string[] = []
        let session = createSession({ type: "all" }, records, NOW)

        while (session.batchIds.length > 0) {
          const { batchIds } = session
          for (let [card] = listPendingCards(session); card; [card] = listPendingCards(session)) {
            session = answerNext(session, misses[Number(card.personId)] ? "missed" : "got")
          }
          const missedIds = batchIds.filter(personId => misses[Number(personId)])
          expect(batchIds).toHaveLength(Math.min(BATCH_SIZE, misses.length - askedIds.length))
          expect(session.answers.map(answer => answer.personId)).toEqual([
            ...batchIds,
            ...missedIds,
          ])
          askedIds.push(...batchIds)
          session = startNextBatch(session, records, NOW)
        }
        expect(askedIds.sort()).toEqual([...records.people.keys()].sort())
      }
    )
    fc.assert(property, { seed: 20270113 })
  })
})

describe.each([DUE_SCOPE, { type: "all" } as const])("a pasted class in the $type scope", scope => {
  /** 120 people without a cue, except for the photos of `photographedIds`. */
  function buildClass(photographedIds: string[]): Records {
    const people = range(120)
      .map(String)
      .map(id =>
        buildPerson({
          id,
          name: `Pupil ${id}`,
          metAt: NOW,
          photoUri: photographedIds.includes(id) ? `${id}.jpg` : null,
        })
      )
    return { ...EMPTY_RECORDS, people: indexRecords("people", people) }
  }

  test("asks only the people who have a cue", () => {
    const session = createSession(scope, buildClass(["7", "90"]), NOW)

    expect(listPendingIds(session).sort()).toEqual(["7", "90"])
  })

  test("lists the others as needing a cue", () => {
    const records = buildClass(["7", "90"])

    expect(listUnidentifiableIds(createSession(scope, records, NOW), records, NOW)).toHaveLength(
      118
    )
  })

  test("asks a person as soon as they have a cue", () => {
    const session = createSession(scope, buildClass([]), NOW)

    expect(listPendingIds(reconcileSession(session, buildClass(["7"]), NOW))).toEqual(["7"])
  })

  test("asks everyone on request", () => {
    const records = buildClass([])
    const session = includeUnidentifiable(createSession(scope, records, NOW), records, NOW)

    expect(listPendingIds(session)).toHaveLength(BATCH_SIZE)
  })
})
