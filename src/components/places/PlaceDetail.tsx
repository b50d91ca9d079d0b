import ListChecks from "lucide-react-native/icons/list-checks"
import { useTranslation } from "react-i18next"

import { MiniMap } from "@/components/map/MiniMap"
import { GroupSummary } from "@/components/people/GroupSummary"
import { PeopleList } from "@/components/people/PeopleList"
import { SelectionActions } from "@/components/people/SelectionActions"
import { SelectionHeader } from "@/components/people/SelectionHeader"
import { usePeopleSelection } from "@/components/people/usePeopleSelection"
import { IconButton } from "@/components/ui/IconButton"
import { StackHeader } from "@/components/ui/StackHeader"
import { useServices } from "@/hooks/useServices"
import { isLabelled, type PlaceGroup } from "@/lib/places/groups"
import { hasPin } from "@/lib/places/placeDetails"
import type { QuizScope } from "@/lib/quiz/scope"

import { usePlaceGroupTitle } from "./usePlaceGroupTitle"

export function PlaceDetail({ group }: { group: PlaceGroup }) {
  const { t } = useTranslation()
  const { maps } = useServices()
  const { entries } = group
  const title = usePlaceGroupTitle(group)
  const selection = usePeopleSelection(entries)
  // The pins of an unlabelled group may be anywhere, so no one of them describes it.
  const place = isLabelled(group) ? group.place : null
  const quizScope: QuizScope = place
    ? { type: "place", placeKey: group.key }
    : { type: "people", personIds: entries.map(entry => entry.person.id) }

  const header = (
    <GroupSummary
      entries={entries}
      hue="teal"
      quizScope={quizScope}
      caption={[place?.locality, place?.country].filter(Boolean).join(", ")}
      picture={maps.isAvailable && hasPin(place) && <MiniMap pin={place} hue="teal" />}
    />
  )

  return (
    <>
      {selection.selectedIds ? (
        <SelectionHeader selection={selection} entries={entries} />
      ) : (
        <StackHeader title={title}>
          <IconButton icon={ListChecks} label={t("selection.start")} onPress={selection.start} />
        </StackHeader>
      )}
      <PeopleList sections={[{ title: null, entries }]} header={header} selection={selection} />
      {selection.selectedIds && <SelectionActions selection={selection} />}
    </>
  )
}
