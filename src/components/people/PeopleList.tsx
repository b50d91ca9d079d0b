import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { use, useEffect, useRef, type ReactElement } from "react"

import { CardSegment } from "@/components/ui/CardSegment"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { DetailPaneContext, useOpenPerson } from "@/hooks/useOpenPerson"
import type { PersonEntry } from "@/lib/people/entries"
import type { PeopleSection } from "@/lib/people/sections"

import { LIST_PROPS } from "./listProps"
import { PersonRow } from "./PersonRow"

export type PeopleSelection = {
  /** Null until selecting starts. */
  selectedIds: ReadonlySet<string> | null
  togglePerson: (personId: string) => void
}

type PeopleListProps = {
  sections: PeopleSection[]
  /** Scrolls with the list. */
  header?: ReactElement
  /** With it, a long press starts selecting. */
  selection?: PeopleSelection
}

/** A heading or a person. */
type ListItem = string | PersonEntry

function flattenSections(sections: PeopleSection[]) {
  return sections.flatMap<ListItem>(({ title, entries }) => (title ? [title, ...entries] : entries))
}

function getItemKey(item: ListItem) {
  return typeof item === "string" ? item : item.person.id
}

export function PeopleList({ sections, header, selection }: PeopleListProps) {
  const openPerson = useOpenPerson()
  const highlightedId = use(DetailPaneContext)?.personId
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const items = flattenSections(sections)
  const firstPersonId = sections[0]?.entries[0]?.person.id

  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [firstPersonId])

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    if (typeof item === "string") {
      return <SectionHeading title={item} className={index > 0 ? "pt-4" : undefined} />
    }
    return (
      <CardSegment
        isFirst={typeof items[index - 1] !== "object"}
        isLast={typeof items[index + 1] !== "object"}
      >
        <PersonRow
          entry={item}
          isSelected={selection?.selectedIds?.has(item.person.id)}
          isHighlighted={item.person.id === highlightedId}
          onPress={selection?.selectedIds ? selection.togglePerson : openPerson}
          onLongPress={selection?.togglePerson}
        />
      </CardSegment>
    )
  }

  return (
    <FlashList
      {...LIST_PROPS}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={item => typeof item}
      ListHeaderComponent={header}
    />
  )
}
