import { clamp } from "es-toolkit/math/clamp"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { FlatList, Pressable, useWindowDimensions, View } from "react-native"

import { SHORT_LIST_PROPS } from "@/components/people/listProps"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { LIST_PANE_WIDTH, useIsWideLayout } from "@/hooks/useIsWideLayout"
import type { FolderGroup } from "@/lib/folders/selectors"

import { FolderCard } from "./FolderCard"
import { openFolderNameSheet } from "./FolderNameSheet"

const MIN_COLUMN_WIDTH = 155
const MAX_COLUMN_COUNT = 3
/** As many rows of cards as a tall phone shows. */
const INITIAL_ROW_COUNT = 4
/** With the 6 points of padding on each side of a cell, this gives the screen's 16. */
const CONTENT_STYLE = { paddingHorizontal: 10, paddingBottom: 8 }

function NewFolderCard() {
  const { t } = useTranslation()
  return (
    <Pressable
      role="button"
      aria-label={t("folders.new")}
      className="min-h-[130px] flex-1 flex-row items-center justify-center gap-1.5 rounded-card border-2 border-dashed border-muted-foreground p-2 active:opacity-60"
      onPress={() => openFolderNameSheet()}
    >
      <Icon icon={Plus} color="muted-foreground" size={18} />
      <Text className="shrink font-bold text-muted-foreground">{t("folders.new")}</Text>
    </Pressable>
  )
}

export function FolderGrid({
  groups,
  isSearching,
}: {
  groups: FolderGroup[]
  isSearching: boolean
}) {
  const { width: windowWidth, fontScale } = useWindowDimensions()
  // Measuring the width instead would delay the cards by a layout pass.
  const width = useIsWideLayout() ? LIST_PANE_WIDTH : windowWidth
  const columnCount = clamp(Math.floor(width / fontScale / MIN_COLUMN_WIDTH), 1, MAX_COLUMN_COUNT)
  const items: (FolderGroup | "new")[] = isSearching ? groups : [...groups, "new"]

  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      {...SHORT_LIST_PROPS}
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerStyle={CONTENT_STYLE}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => (item === "new" ? item : item.folder.id)}
      renderItem={({ item }) => (
        <View className="flex-row px-1.5 pb-3" style={{ width: `${100 / columnCount}%` }}>
          {item === "new" ? (
            <NewFolderCard />
          ) : (
            <FolderCard group={item} isSearching={isSearching} />
          )}
        </View>
      )}
    />
  )
}
