import { useState } from "react"
import { View } from "react-native"

import { PeopleBrowser } from "@/components/people/PeopleBrowser"
import { PersonDetail } from "@/components/person/PersonDetail"
import { Screen } from "@/components/ui/Screen"
import { LIST_PANE_WIDTH, useIsWideLayout } from "@/hooks/useIsWideLayout"
import { DetailPaneContext } from "@/hooks/useOpenPerson"
import { selectEntries, selectEntry } from "@/lib/people/entries"
import { useRecordStore } from "@/lib/records/store"

/** On a wide window, the chosen person, or else the latest, is shown beside the list. */
export function PeopleScreen() {
  const isWide = useIsWideLayout()
  const [chosenId, setChosenId] = useState("")
  const detailEntry = useRecordStore(records =>
    isWide ? (selectEntry(records, chosenId) ?? selectEntries(records)[0]) : undefined
  )
  const detailId = detailEntry?.person.id

  return (
    <Screen isFullWidth={!!detailEntry}>
      <DetailPaneContext value={detailId ? { personId: detailId, showPerson: setChosenId } : null}>
        <View className="flex-1 flex-row">
          <View style={detailEntry ? { width: LIST_PANE_WIDTH } : { flex: 1 }}>
            <PeopleBrowser />
          </View>
          {detailEntry && (
            <View className="flex-1 items-center border-l border-muted">
              <View className="w-full max-w-2xl flex-1">
                <PersonDetail key={detailId} entry={detailEntry} />
              </View>
            </View>
          )}
        </View>
      </DetailPaneContext>
    </Screen>
  )
}
