import type { ReactElement } from "react"

import type { PersonEntry } from "@/lib/people/entries"

import { NoResults } from "./NoResults"
import { PeopleList, type PeopleSelection } from "./PeopleList"
import { useDateSections } from "./useDateSections"

type AllPeopleViewProps = {
  /** Everyone, before the search. */
  entries: PersonEntry[]
  query: string
  /** The result of searching `entries` for `query`. */
  matches: PersonEntry[]
  /** Hidden during a search. */
  header?: ReactElement
  selection?: PeopleSelection
}

export function AllPeopleView({ entries, query, matches, header, selection }: AllPeopleViewProps) {
  const dateSections = useDateSections(entries)
  if (query.trim() === "")
    return <PeopleList sections={dateSections} header={header} selection={selection} />
  if (matches.length === 0) return <NoResults query={query} />
  return <PeopleList sections={[{ title: null, entries: matches }]} selection={selection} />
}
