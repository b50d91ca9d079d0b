import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { PersonEntry } from "@/lib/people/entries"
import { findSimilarNames } from "@/lib/people/similarNames"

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
  const { t } = useTranslation()
  const dateSections = useDateSections(entries)
  if (query.trim() === "")
    return <PeopleList sections={dateSections} header={header} selection={selection} />

  const section =
    matches.length > 0
      ? { title: null, entries: matches }
      : { title: t("people.similarNames"), entries: findSimilarNames(entries, query) }
  if (section.entries.length === 0) return <NoResults query={query} />
  return <PeopleList sections={[section]} selection={selection} />
}
