import { useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BackupSuggestion } from "@/components/backup/BackupSuggestion"
import { CaptureTile } from "@/components/capture/CaptureTile"
import { SearchField } from "@/components/ui/SearchField"
import { TabHeader } from "@/components/ui/TabHeader"
import { selectEntries } from "@/lib/people/entries"
import { prepareSearch, searchEntries } from "@/lib/people/search"
import { useRecordStore } from "@/lib/records/store"

import { AllPeopleView } from "./AllPeopleView"
import { NoPeople } from "./NoPeople"

export function PeopleBrowser() {
  const { t } = useTranslation()
  const entries = useRecordStore(selectEntries)
  const [typedQuery, setTypedQuery] = useState("")
  // The field updates first, and the list follows when the thread is free.
  const query = useDeferredValue(typedQuery)
  const matches = searchEntries(entries, query)

  return (
    <>
      <TabHeader title={t("tabs.People")} />
      {entries.length === 0 ? (
        <NoPeople />
      ) : (
        <>
          <View className="gap-3 px-4 pb-3">
            <SearchField
              value={typedQuery}
              placeholder={t("people.searchPlaceholder")}
              onChangeText={setTypedQuery}
              onFocus={() => prepareSearch(entries)}
            />
          </View>
          <AllPeopleView
            entries={entries}
            query={query}
            matches={matches}
            header={<BackupSuggestion />}
          />
        </>
      )}
      <CaptureTile />
    </>
  )
}
