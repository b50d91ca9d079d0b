import { shuffle } from "es-toolkit/array/shuffle"

import type { QuizResult, Records } from "@/lib/records/types"

import { findUnidentifiableIds } from "./cues"
import { isDue } from "./schedule"
import { listScopeIds, selectDueIds, type QuizScope } from "./scope"

export const BATCH_SIZE = 10

export type SessionCard = {
  personId: string
  /** True for the second showing of a missed card. */
  isRepeat: boolean
}

export type SessionAnswer = SessionCard & { result: QuizResult }

/** Holds ids only, so that a card always shows the person's current record. */
export type QuizSession = {
  scope: QuizScope
  /** The people of the current batch, in the order in which they are asked. */
  batchIds: string[]
  /** The answers of the current batch, oldest first. */
  answers: SessionAnswer[]
  /** The people of later batches. Empty for the due scope, whose people change with time. */
  queuedIds: string[]
  repeatsMissedCards: boolean
  /** True once the user has asked for the cards that `findUnidentifiableIds` returns. */
  includesUnidentifiable: boolean
}

export function createSession(scope: QuizScope, records: Records, now: number): QuizSession {
  const queuedIds = scope.type === "due" ? [] : shuffle(listScopeIds(scope, records, now))
  // A missed due card returns in an hour instead, and a lone card would repeat at once.
  const repeatsMissedCards = queuedIds.length > 1
  const session = {
    scope,
    batchIds: [],
    answers: [],
    queuedIds,
    repeatsMissedCards,
    includesUnidentifiable: false,
  }
  return fillBatch(session, records, now)
}

export function listMissedIds({ answers }: QuizSession) {
  return answers
    .filter(answer => answer.result === "missed" && !answer.isRepeat)
    .map(answer => answer.personId)
}

function isAnswered({ answers }: QuizSession, card: SessionCard) {
  return answers.some(
    answer => answer.personId === card.personId && answer.isRepeat === card.isRepeat
  )
}

/** The unanswered cards of the batch. The first is the one being asked. */
export function listPendingCards(session: QuizSession): SessionCard[] {
  const repeatIds = session.repeatsMissedCards ? listMissedIds(session) : []
  return [
    ...session.batchIds.map(personId => ({ personId, isRepeat: false })),
    ...repeatIds.map(personId => ({ personId, isRepeat: true })),
  ].filter(card => !isAnswered(session, card))
}

function isBatchFinished(session: QuizSession) {
  return session.answers.length > 0 && listPendingCards(session).length === 0
}

function listRemainingIds(session: QuizSession, records: Records, now: number) {
  if (session.scope.type !== "due") {
    return session.queuedIds.filter(personId => records.people.has(personId))
  }
  const batchIds = new Set(session.batchIds)
  return selectDueIds(records, now).filter(personId => !batchIds.has(personId))
}

/** The people after this batch: those whom later batches ask about, and those who need a cue. */
export function partitionRemainingIds(session: QuizSession, records: Records, now: number) {
  const remainingIds = listRemainingIds(session, records, now)
  const unidentifiableIds = session.includesUnidentifiable
    ? new Set<string>()
    : findUnidentifiableIds(remainingIds, records)
  const upcomingIds = remainingIds.filter(personId => !unidentifiableIds.has(personId))
  return { upcomingIds, unidentifiableIds }
}

/** In the order of the scope, which for a pasted list is the order of its lines. */
export function listUnidentifiableIds(session: QuizSession, records: Records, now: number) {
  const { unidentifiableIds } = partitionRemainingIds(session, records, now)
  return listScopeIds(session.scope, records, now).filter(personId =>
    unidentifiableIds.has(personId)
  )
}

function fillBatch(session: QuizSession, records: Records, now: number): QuizSession {
  const freeSlotCount = BATCH_SIZE - session.batchIds.length
  if (freeSlotCount === 0 || isBatchFinished(session)) return session
  const { upcomingIds, unidentifiableIds } = partitionRemainingIds(session, records, now)
  if (upcomingIds.length === 0) return session
  return {
    ...session,
    batchIds: [...session.batchIds, ...upcomingIds.slice(0, freeSlotCount)],
    queuedIds:
      session.scope.type === "due"
        ? []
        : [...upcomingIds.slice(freeSlotCount), ...unidentifiableIds],
  }
}

function removeStaleCards(session: QuizSession, records: Records, now: number): QuizSession {
  const batchIds = session.batchIds.filter(personId => {
    if (!records.people.has(personId)) return false
    if (session.scope.type !== "due" || isDue(records.quizStats.get(personId), now)) return true
    return isAnswered(session, { personId, isRepeat: false })
  })
  if (batchIds.length === session.batchIds.length) return session
  const answers = session.answers.filter(answer => batchIds.includes(answer.personId))
  return { ...session, batchIds, answers }
}

/**
 * Removes deleted people and due cards that were answered elsewhere, and fills an unfinished batch
 * with people who became due. Returns `session` itself when nothing changes.
 */
export function reconcileSession(session: QuizSession, records: Records, now: number) {
  return fillBatch(removeStaleCards(session, records, now), records, now)
}

export function startNextBatch(session: QuizSession, records: Records, now: number) {
  return fillBatch({ ...session, batchIds: [], answers: [] }, records, now)
}

export function includeUnidentifiable(session: QuizSession, records: Records, now: number) {
  return fillBatch({ ...session, includesUnidentifiable: true }, records, now)
}

export function addAnswer(session: QuizSession, answer: SessionAnswer): QuizSession {
  return { ...session, answers: [...session.answers, answer] }
}

/** Makes the card of `answer` pending again. */
export function removeAnswer(session: QuizSession, answer: SessionAnswer): QuizSession {
  return { ...session, answers: session.answers.filter(other => other !== answer) }
}
