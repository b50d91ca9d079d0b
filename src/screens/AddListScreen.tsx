import { useState } from "react"

import { PasteStep } from "@/components/addList/PasteStep"
import { PreviewStep } from "@/components/addList/PreviewStep"
import { SavedStep } from "@/components/addList/SavedStep"
import { useSaveList } from "@/components/addList/useSaveList"
import { Screen } from "@/components/ui/Screen"
import { useUnsavedChangesGuard } from "@/components/ui/useUnsavedChangesGuard"
import { formatNameList, type ListedPerson } from "@/lib/addList/parseNameList"
import { reviewNameList } from "@/lib/addList/reviewNameList"
import { selectEntries } from "@/lib/people/entries"
import { useRecordStore } from "@/lib/records/store"
import type { ScreenProps } from "@/navigation/routes"

export function AddListScreen({ route: { params } }: ScreenProps<"AddList">) {
  const entries = useRecordStore(selectEntries)
  const [text, setText] = useState("")
  const [folderIds, setFolderIds] = useState(params?.folderId ? [params.folderId] : [])
  const [listedPeople, setListedPeople] = useState<ListedPerson[] | null>(null)
  const reviewedPeople = listedPeople ? reviewNameList(listedPeople, entries) : []
  const { save, isSaving, savedIds } = useSaveList(reviewedPeople, folderIds)

  useUnsavedChangesGuard(text.trim() !== "" && !savedIds)

  function returnToText() {
    // The text is rebuilt so that the corrections made in the preview are kept.
    setText(formatNameList(reviewedPeople))
    setListedPeople(null)
  }

  return (
    <Screen>
      {savedIds && <SavedStep personIds={savedIds} />}
      {!savedIds && listedPeople && (
        <PreviewStep
          people={reviewedPeople}
          isSaving={isSaving}
          onChange={setListedPeople}
          onEditText={returnToText}
          onSave={save}
        />
      )}
      {!listedPeople && (
        <PasteStep
          text={text}
          folderIds={folderIds}
          onChangeText={setText}
          onChangeFolders={setFolderIds}
          onPreview={setListedPeople}
        />
      )}
    </Screen>
  )
}
