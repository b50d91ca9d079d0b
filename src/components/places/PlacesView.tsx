import { partition } from "es-toolkit/array/partition"
import type { ReactElement } from "react"
import { FlatList } from "react-native"

import { SHORT_LIST_PROPS } from "@/components/people/listProps"
import { NoResults } from "@/components/people/NoResults"
import { CardSegment } from "@/components/ui/CardSegment"
import type { PersonEntry } from "@/lib/people/entries"
import { groupByPlace, isLabelled } from "@/lib/places/groups"
import { normalizeText } from "@/lib/text/normalizeText"

import { PlaceRow } from "./PlaceRow"

type PlacesViewProps = {
  /** The result of searching for `query`. */
  matches: PersonEntry[]
  query: string
  header?: ReactElement
}

/** The places of `matches`. Those that `query` names come first. */
function listGroups(matches: PersonEntry[], query: string) {
  const normalizedQuery = normalizeText(query)
  return partition(
    groupByPlace(matches),
    group => isLabelled(group) && group.key.includes(normalizedQuery)
  ).flat()
}

export function PlacesView({ matches, query, header }: PlacesViewProps) {
  const groups = listGroups(matches, query)
  const isSearching = query.trim() !== ""

  if (groups.length === 0) return <NoResults query={query} />
  return (
    <FlatList
      {...SHORT_LIST_PROPS}
      data={groups}
      keyExtractor={group => group.key}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === groups.length - 1}>
          <PlaceRow group={item} isSearching={isSearching} />
        </CardSegment>
      )}
    />
  )
}
