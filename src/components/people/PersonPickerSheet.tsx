import { useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardSegment } from "@/components/ui/CardSegment"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { SearchField } from "@/components/ui/SearchField"
import { Text } from "@/components/ui/Text"
import { selectEntries } from "@/lib/people/entries"
import { searchEntries } from "@/lib/people/search"
import { useRecordStore } from "@/lib/records/store"

import { PersonRow } from "./PersonRow"

const MAX_ROW_COUNT = 5

type PersonPickerProps = { title: string; onChoose: (personId: string) => void }

/** Offers the most recently met people, and a search for everyone else. */
export function openPersonPicker(props: PersonPickerProps) {
  openOverlay(<PersonPickerSheet {...props} />, { exclusiveKey: "personPicker" })
}

function PersonPickerSheet({ title, onChoose }: PersonPickerProps) {
  const { t } = useTranslation()
  const { close } = useOverlay()
  const [query, setQuery] = useState("")
  const matches = searchEntries(useRecordStore(selectEntries), useDeferredValue(query))
  const hiddenCount = matches.length - MAX_ROW_COUNT

  function choosePerson(personId: string) {
    close()
    onChoose(personId)
  }

  return (
    <Sheet title={title}>
      <SearchField
        value={query}
        placeholder={t("people.searchPlaceholder")}
        onChangeText={setQuery}
      />
      <View className="-mx-2.5">
        {matches.slice(0, MAX_ROW_COUNT).map((entry, index, entries) => (
          <CardSegment
            key={entry.person.id}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          >
            <PersonRow entry={entry} onPress={choosePerson} />
          </CardSegment>
        ))}
      </View>
      {(matches.length === 0 || hiddenCount > 0) && (
        <Text variant="secondary" className="pb-2 text-center">
          {hiddenCount > 0
            ? t("people.moreBySearch", { hiddenCount })
            : t("people.noResults.title")}
        </Text>
      )}
    </Sheet>
  )
}
