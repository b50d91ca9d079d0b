import { FlashList } from "@shopify/flash-list"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { FolderManagerRow } from "@/components/folders/FolderManagerRow"
import { openFolderNameSheet } from "@/components/folders/FolderNameSheet"
import { NoFolders } from "@/components/folders/NoFolders"
import { LIST_PROPS } from "@/components/people/listProps"
import { Button } from "@/components/ui/Button"
import { CardSegment } from "@/components/ui/CardSegment"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { ScreenFooter } from "@/components/ui/ScreenFooter"
import { StackHeader } from "@/components/ui/StackHeader"
import { Text } from "@/components/ui/Text"
import { groupByFolder, selectFolders } from "@/lib/folders/selectors"
import { selectEntries } from "@/lib/people/entries"
import { useRecordStore } from "@/lib/records/store"

export function FolderManagerScreen() {
  const { t } = useTranslation()
  const isComplete = useRecordStore(state => state.isComplete)
  const groups = groupByFolder(useRecordStore(selectFolders), useRecordStore(selectEntries))

  return (
    <Screen>
      <StackHeader title={t("folders.title")} />
      {!isComplete && <LoadingState />}
      {isComplete && groups.length === 0 && <NoFolders />}
      {isComplete && groups.length > 0 && (
        <>
          <FlashList
            {...LIST_PROPS}
            data={groups}
            keyExtractor={group => group.folder.id}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === groups.length - 1}>
                <FolderManagerRow {...item} />
              </CardSegment>
            )}
            ListFooterComponent={
              <Text variant="caption" className="px-1 pt-2">
                {t("folders.managerFooter")}
              </Text>
            }
          />
          <ScreenFooter>
            <Button
              variant="raised"
              icon={Plus}
              label={t("folders.new")}
              onPress={openFolderNameSheet}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  )
}
