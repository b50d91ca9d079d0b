import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FolderChip } from "@/components/folders/FolderChip"
import { Button } from "@/components/ui/Button"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { StackHeader } from "@/components/ui/StackHeader"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"
import {
  MAX_LINE_COUNT,
  parseNameList,
  TooManyLinesError,
  type ListedPerson,
} from "@/lib/addList/parseNameList"

type PasteStepProps = {
  text: string
  folderIds: string[]
  onChangeText: (text: string) => void
  onChangeFolders: (folderIds: string[]) => void
  onPreview: (people: ListedPerson[]) => void
}

export function PasteStep({
  text,
  folderIds,
  onChangeText,
  onChangeFolders,
  onPreview,
}: PasteStepProps) {
  const { t, i18n } = useTranslation()
  const [errorMessage, setErrorMessage] = useState<string>()

  function openPreview() {
    try {
      const people = parseNameList(text)
      if (people.length > 0) onPreview(people)
      else setErrorMessage(t("addList.empty"))
    } catch (error) {
      if (!(error instanceof TooManyLinesError)) throw error
      const lineCount = error.lineCount.toLocaleString(i18n.language)
      const limit = MAX_LINE_COUNT.toLocaleString(i18n.language)
      setErrorMessage(t("addList.tooManyLines", { lineCount, limit }))
    }
  }

  return (
    <>
      <StackHeader title={t("addList.title")}>
        <Button variant="raised" isCompact label={t("addList.preview")} onPress={openPreview} />
      </StackHeader>
      <ScreenScrollView>
        <Text variant="secondary" className="px-1">
          {t("addList.instructions")}
        </Text>
        <View className="flex-row">
          <FolderChip folderIds={folderIds} onChange={onChangeFolders} />
        </View>
        <TextField
          label={t("addList.names")}
          isLabelHidden
          placeholder={t("addList.placeholder")}
          className="h-60"
          multiline
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          value={text}
          error={errorMessage}
          onChangeText={newText => {
            setErrorMessage(undefined)
            onChangeText(newText)
          }}
        />
      </ScreenScrollView>
    </>
  )
}
