import { useEffect, useState } from "react"

import type { PersonEntry } from "@/lib/people/entries"

const DEBOUNCE_MS = 200

/** Follows a search once typing pauses, because each new result needs a new cluster index. */
export function useDebouncedSearch(matches: PersonEntry[], query: string) {
  const [search, setSearch] = useState({ matches, query })

  useEffect(() => {
    const timer = setTimeout(() => setSearch({ matches, query }), DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [matches, query])

  return search
}
