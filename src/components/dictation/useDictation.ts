import { useEffect, useRef, useState } from "react"

import { useServices } from "@/hooks/useServices"
import { dictate } from "@/lib/dictation/dictate"
import { extractName } from "@/lib/dictation/extractName"
import { i18n, type Language } from "@/lib/i18n"

export type DictationProblem = "unavailable" | "denied" | "failed" | "noSpeech"

type DictationPhase = "idle" | "starting" | "listening" | "transcribing"

type Attempt = { stop: AbortController; cancel: AbortController }

export const LEVEL_HISTORY_LENGTH = 12

/** Dictates a name. Leaving the app or unmounting cancels it. */
export function useDictation(onName: (name: string) => void) {
  const services = useServices()
  const [phase, setPhase] = useState<DictationPhase>("idle")
  const [problem, setProblem] = useState<DictationProblem | null>(null)
  const [levelsDb, setLevelsDb] = useState<number[]>([])
  const currentAttempt = useRef<Attempt>(null)

  async function start() {
    if (currentAttempt.current) return
    const attempt = { stop: new AbortController(), cancel: new AbortController() }
    currentAttempt.current = attempt
    setPhase("starting")
    setProblem(null)
    setLevelsDb([])

    const result = await dictate(services, {
      stopSignal: attempt.stop.signal,
      cancelSignal: attempt.cancel.signal,
      onPhase: setPhase,
      onLevel: levelDb => setLevelsDb(levels => [...levels, levelDb].slice(-LEVEL_HISTORY_LENGTH)),
    })
    currentAttempt.current = null
    setPhase("idle")
    if (result.type === "cancelled" || attempt.cancel.signal.aborted) return
    if (result.type !== "transcribed") return setProblem(result.type)

    const name = extractName(result.transcript, i18n.language as Language)
    if (name === "") setProblem("noSpeech")
    else onName(name)
  }

  /** Also dismisses the problem. */
  function cancel() {
    currentAttempt.current?.cancel.abort()
    setProblem(null)
  }

  useEffect(() => () => currentAttempt.current?.cancel.abort(), [])

  // Not while starting: Android reports its permission prompt as the background.
  useEffect(() => {
    if (phase !== "listening") return
    return services.appState.subscribe(status => {
      if (status === "background") currentAttempt.current?.cancel.abort()
    })
  }, [phase, services])

  const stop = () => currentAttempt.current?.stop.abort()

  return { phase, problem, levelsDb, start, stop, cancel }
}
