import { useRef, useState } from "react"

import { useServices } from "@/hooks/useServices"
import { i18n, type Language } from "@/lib/i18n"
import { suggestHook, type HookSuggestion } from "@/lib/memoryHooks/suggestHook"
import type { PersonEntry } from "@/lib/people/entries"

/** `suggestion` is null until one is requested, and "pending" while it is being written. */
export function useHookSuggestion({ person, place }: PersonEntry) {
  const services = useServices()
  const [suggestion, setSuggestion] = useState<HookSuggestion | "pending" | null>(null)
  const shownHooks = useRef(person.hook ? [person.hook] : [])
  const latestRequestId = useRef(0)

  async function requestSuggestion() {
    latestRequestId.current += 1
    const requestId = latestRequestId.current
    setSuggestion("pending")
    const subject = {
      name: person.name,
      pronunciation: person.pronunciation,
      placeLabel: place?.label ?? null,
      locality: place?.locality ?? null,
    }
    const language = i18n.language as Language
    const result = await suggestHook(services, subject, language, shownHooks.current)
    if (requestId !== latestRequestId.current) return
    shownHooks.current.push(result.text)
    setSuggestion(result)
  }

  function dismissSuggestion() {
    latestRequestId.current += 1
    setSuggestion(null)
  }

  return { suggestion, requestSuggestion, dismissSuggestion }
}
