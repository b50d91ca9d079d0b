import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { reportFailure, showToast } from "@/components/ui/toast/showToast"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useServices"
import { selectEntry } from "@/lib/people/entries"
import { revertAnswer, saveAnswer, type StatChange } from "@/lib/quiz/answers"
import type { QuizScope } from "@/lib/quiz/scope"
import {
  addAnswer,
  createSession,
  includeUnidentifiable,
  listPendingCards,
  listUnidentifiableIds,
  reconcileSession,
  removeAnswer,
  startNextBatch,
  type QuizSession,
  type SessionAnswer,
} from "@/lib/quiz/session"
import { useRecordStore } from "@/lib/records/store"
import type { QuizResult } from "@/lib/records/types"

/** Runs a quiz that follows the record store, which must be complete. A new `requestedScope` restarts it. */
export function useQuizSession(requestedScope: QuizScope) {
  const { t } = useTranslation()
  const services = useServices()
  const records = useRecordStore()
  const now = useNow()
  const [storedSession, setSession] = useState(() => createSession(requestedScope, records, now))
  const [startedScope, setStartedScope] = useState(requestedScope)
  /** The write of each answer that can still be undone. */
  const [writes] = useState(() => new WeakMap<SessionAnswer, Promise<StatChange>>())
  /** Two presses before the next render have the same session. Only the first counts. */
  const answeredSession = useRef<QuizSession>(null)

  // During render, so that no frame shows a deleted person.
  const session = reconcileSession(storedSession, records, now)
  if (session !== storedSession) setSession(session)
  if (requestedScope !== startedScope) {
    setStartedScope(requestedScope)
    setSession(createSession(requestedScope, records, now))
  }

  const pendingCards = listPendingCards(session)
  const card = pendingCards[0]

  /** Shows the next card without waiting for the write. A failed write brings the card back. */
  async function answerCard(result: QuizResult) {
    if (!card || answeredSession.current === session) return
    answeredSession.current = session
    const answer = { ...card, result }
    setSession(current => addAnswer(current, answer))
    const write = saveAnswer(services, card.personId, result)
    writes.set(answer, write)
    if (!(await reportFailure(write))) setSession(current => removeAnswer(current, answer))
  }

  async function revertWrite(answer: SessionAnswer, write: Promise<StatChange>) {
    if (await revertAnswer(services, await write)) {
      setSession(current => removeAnswer(current, answer))
    } else {
      showToast({ message: t("quiz.undoRefused"), isError: true })
    }
  }

  async function undoAnswer() {
    const answer = session.answers.at(-1)
    const write = answer && writes.get(answer)
    if (!answer || !write) return
    writes.delete(answer)
    if (!(await reportFailure(revertWrite(answer, write)))) writes.set(answer, write)
  }

  /** Reads the store and the clock itself, because a sheet keeps the function that it opened with. */
  function startScope(scope: QuizScope) {
    setSession(createSession(scope, useRecordStore.getState(), services.clock.getNow()))
  }

  return {
    session,
    pendingCards,
    /** The person being asked. */
    entry: card && selectEntry(records, card.personId),
    /** The people who need a cue. Empty while the session has a batch. */
    unidentifiableIds:
      session.batchIds.length > 0 ? [] : listUnidentifiableIds(session, records, now),
    answerCard,
    undoAnswer,
    startScope,
    includeUnidentifiable: () => setSession(includeUnidentifiable(session, records, now)),
    continueSession: () => setSession(startNextBatch(session, records, now)),
  }
}

export type Quiz = ReturnType<typeof useQuizSession>
