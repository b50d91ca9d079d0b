import MapIcon from "lucide-react-native/icons/map"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PlacesView } from "@/components/places/PlacesView"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { EmptyState } from "@/components/ui/EmptyState"
import { useServices } from "@/hooks/useServices"
import type { MapSize } from "@/lib/map/camera"
import { getClusterIndex, type Cluster } from "@/lib/map/ClusterIndex"
import type { PersonEntry } from "@/lib/people/entries"

import { ClusterMap } from "./ClusterMap"
import { SpotPanel } from "./SpotPanel"
import { useDebouncedSearch } from "./useDebouncedSearch"
import { useIsOnline } from "./useIsOnline"

type PeopleMapViewProps = {
  /** The result of searching for `query`. */
  matches: PersonEntry[]
  query: string
  onShowPlaces: () => void
}

/** The map, or the list of places in a build that has no map. */
export function PeopleMapView(props: PeopleMapViewProps) {
  const { t } = useTranslation()
  if (useServices().maps.isAvailable) return <AvailableMapView {...props} />
  return (
    <PlacesView
      matches={props.matches}
      query={props.query}
      header={
        <View className="pb-3">
          <Banner icon={MapIcon} hue="teal" message={t("map.unavailable")} />
        </View>
      }
    />
  )
}

function AvailableMapView({ onShowPlaces, ...search }: PeopleMapViewProps) {
  const { t } = useTranslation()
  const { matches, query } = useDebouncedSearch(search.matches, search.query)
  const isOnline = useIsOnline()
  const [size, setSize] = useState<MapSize | null>(null)
  const [spot, setSpot] = useState<Cluster | null>(null)
  const index = getClusterIndex(matches)
  const isSearching = query.trim() !== ""

  // `spot` is a snapshot, and its people may since have been edited or deleted.
  const spotIds = new Set(spot?.entries.map(entry => entry.person.id))
  const spotEntries = spot ? matches.filter(entry => spotIds.has(entry.person.id)) : []
  const isSpotOpen = spotEntries.length > 0

  if (index.pins.length === 0 && !isSearching) {
    return (
      <EmptyState
        icon={MapPinOff}
        hue="teal"
        title={t("map.empty.title")}
        message={t("map.empty.message")}
      >
        <Button isCompact label={t("map.showPlaces")} onPress={onShowPlaces} />
      </EmptyState>
    )
  }

  return (
    <View className="flex-1">
      <View aria-hidden={isSpotOpen} collapsable={false} className="flex-1 gap-3 px-4 pb-3">
        {!isOnline && (
          <Banner
            icon={WifiOff}
            hue="orange"
            message={t("map.offline")}
            action={{ label: t("map.showPlaces"), onPress: onShowPlaces }}
          />
        )}
        {index.pins.length === 0 && (
          <Banner icon={MapPinOff} hue="purple" message={t("map.noMatches")} />
        )}
        <Card
          className="flex-1 bg-muted"
          onLayout={({ nativeEvent: { layout } }) => {
            // A screen that is hidden may report a size of zero.
            if (layout.width > 0) setSize({ width: layout.width, height: layout.height })
          }}
        >
          {size && <ClusterMap index={index} query={query} size={size} onOpenSpot={setSpot} />}
        </Card>
      </View>
      {isSpotOpen && (
        <SpotPanel
          title={spot?.pins[0].placeLabel ?? t("common.pinnedLocation")}
          entries={spotEntries}
          onClose={() => setSpot(null)}
        />
      )}
    </View>
  )
}
