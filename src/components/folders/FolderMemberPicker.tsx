import { useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { PeopleList } from "@/components/people/PeopleList"
import { SelectionHeader } from "@/components/people/SelectionHeader"
import type { SelectionState } from "@/components/people/usePeopleSelection"
import { Button } from "@/components/ui/Button"
import { ScreenFooter } from "@/components/ui/ScreenFooter"
import { SearchField } from "@/components/ui/SearchField"
import { Text } from "@/components/ui/Text"
import { useServices } from "@/hooks/useServices"
import type { PersonEntry } from "@/lib/people/entries"
import { searchEntries } from "@/lib/people/search"
import type { Folder } from "@/lib/records/types"

import { addPeopleToFolder } from "./folderCommands"

type FolderMemberPickerProps = {
  folder: Folder
  /** The people who are not in `folder`. */
  candidates: PersonEntry[]
  selection: SelectionState
}

/** Adds people who are already in the notebook to `folder`. */
export function FolderMemberPicker({ folder, candidates, selection }: FolderMemberPickerProps) {
  const { t } = useTranslation()
  const services = useServices()
  const insets = useSafeAreaInsets()
  const [typedQuery, setTypedQuery] = useState("")
  const matches = searchEntries(candidates, useDeferredValue(typedQuery))
  const { selectedPeople, stop } = selection

  async function addSelectedPeople() {
    // A toast sits above the keyboard, where it would cover the button.
    Keyboard.dismiss()
    if (await addPeopleToFolder(services, folder, selectedPeople)) stop()
  }

  return (
    <>
      <SelectionHeader selection={selection} entries={matches} />
      <View className="px-4 pb-3">
        <SearchField
          value={typedQuery}
          placeholder={t("people.searchPlaceholder")}
          onChangeText={setTypedQuery}
        />
      </View>
      {matches.length === 0 && (
        <Text className="p-6 text-center text-muted-foreground">{t("people.noResults.title")}</Text>
      )}
      <PeopleList sections={[{ title: null, entries: matches }]} selection={selection} />
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <Button
            variant="raised"
            label={t("folders.addToNamed", { name: folder.name })}
            disabled={selectedPeople.length === 0}
            onPress={addSelectedPeople}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  )
}
