import { useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BackupSuggestion } from "@/components/backup/BackupSuggestion"
import { CaptureTile } from "@/components/capture/CaptureTile"
import { FoldersView } from "@/components/folders/FoldersView"
import { PeopleMapView } from "@/components/map/PeopleMapView"
import { NearYouCard } from "@/components/places/NearYouCard"
import { PlacesView } from "@/components/places/PlacesView"
import { LoadingState } from "@/components/ui/LoadingState"
import { SearchField } from "@/components/ui/SearchField"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { TabHeader } from "@/components/ui/TabHeader"
import { useOnForeground } from "@/hooks/useOnForeground"
import { useServices } from "@/hooks/useServices"
import { selectEntries } from "@/lib/people/entries"
import { prepareSearch, searchEntries } from "@/lib/people/search"
import { refreshUserPosition } from "@/lib/places/nearby"
import { useRecordStore } from "@/lib/records/store"

import { AllPeopleView } from "./AllPeopleView"
import { NoPeople } from "./NoPeople"
import { PeopleMenuButton } from "./PeopleMenuButton"
import { SelectionActions } from "./SelectionActions"
import { SelectionHeader } from "./SelectionHeader"
import { usePeopleSelection } from "./usePeopleSelection"

const VIEWS = ["all", "folders", "places", "map"] as const

const HIDDEN_STYLE = { opacity: 0, pointerEvents: "none" } as const

const ALL_VIEW_HEADER = (
  <>
    <NearYouCard />
    <BackupSuggestion />
  </>
)

/** A hook of its own, so that the result keeps its identity while the inputs do. */
function useSearch(query: string) {
  const entries = useRecordStore(selectEntries)
  return { entries, matches: searchEntries(entries, query) }
}

export function PeopleBrowser() {
  const { t } = useTranslation()
  const services = useServices()
  const isComplete = useRecordStore(state => state.isComplete)
  const [typedQuery, setTypedQuery] = useState("")
  const [view, setView] = useState<(typeof VIEWS)[number]>("all")
  // The field updates first, and the content follows when the thread is free.
  const query = useDeferredValue(typedQuery)
  const { entries, matches } = useSearch(query)
  const selection = usePeopleSelection(entries)
  const isSelecting = selection.selectedIds !== null
  const hasPeople = entries.length > 0

  useOnForeground(() => refreshUserPosition(services))

  function startSelecting() {
    setView("all")
    selection.start()
  }

  function renderGroupedView() {
    if (!isComplete) return <LoadingState />
    if (view === "folders") {
      return <FoldersView matches={matches} query={query} onShowAll={() => setView("all")} />
    }
    if (view === "places") return <PlacesView matches={matches} query={query} />
    return <PeopleMapView matches={matches} query={query} onShowPlaces={() => setView("places")} />
  }

  return (
    <>
      {isSelecting ? (
        <SelectionHeader selection={selection} entries={matches} />
      ) : (
        <TabHeader title={t("tabs.People")}>
          <PeopleMenuButton onSelectPeople={hasPeople ? startSelecting : undefined} />
        </TabHeader>
      )}
      {hasPeople && (
        <View className="gap-3 px-4 pb-3">
          <SearchField
            value={typedQuery}
            placeholder={t("people.searchPlaceholder")}
            onChangeText={setTypedQuery}
            onFocus={() => prepareSearch(entries)}
          />
          <SegmentedControl
            label={t("browse.viewSwitch")}
            options={VIEWS.map(value => ({ value, label: t(`browse.views.${value}`) }))}
            value={view}
            onChange={nextView => {
              if (nextView !== "all") selection.stop()
              setView(nextView)
            }}
          />
        </View>
      )}
      {hasPeople ? (
        <View className="flex-1">
          {/* It stays mounted, so that returning to it is instant and keeps the scroll position. */}
          <View
            aria-hidden={view !== "all"}
            collapsable={false}
            className="absolute inset-0"
            style={view !== "all" && HIDDEN_STYLE}
          >
            <AllPeopleView
              entries={entries}
              query={view === "all" ? query : ""}
              matches={matches}
              header={ALL_VIEW_HEADER}
              selection={selection}
            />
          </View>
          {view !== "all" && renderGroupedView()}
        </View>
      ) : (
        <NoPeople />
      )}
      {isSelecting ? <SelectionActions selection={selection} /> : <CaptureTile />}
    </>
  )
}
