import FolderSearch from "lucide-react-native/icons/folder-search"
import { useTranslation } from "react-i18next"

import { NoResults } from "@/components/people/NoResults"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { groupByFolder, selectFolders } from "@/lib/folders/selectors"
import type { PersonEntry } from "@/lib/people/entries"
import { useRecordStore } from "@/lib/records/store"
import { normalizeText } from "@/lib/text/normalizeText"

import { FolderGrid } from "./FolderGrid"
import { NoFolders } from "./NoFolders"

type FoldersViewProps = {
  /** The result of searching for `query`. */
  matches: PersonEntry[]
  query: string
  onShowAll: () => void
}

export function FoldersView({ matches, query, onShowAll }: FoldersViewProps) {
  const { t } = useTranslation()
  const folders = useRecordStore(selectFolders)
  const normalizedQuery = normalizeText(query)
  const isSearching = normalizedQuery !== ""
  const groups = groupByFolder(folders, matches).filter(
    ({ folder, entries }) =>
      entries.length > 0 || normalizeText(folder.name).includes(normalizedQuery)
  )

  if (groups.length > 0) return <FolderGrid groups={groups} isSearching={isSearching} />
  if (!isSearching) return <NoFolders />
  if (matches.length === 0) return <NoResults query={query} />
  return (
    <EmptyState icon={FolderSearch} hue="purple" title={t("folders.noMatches")}>
      <Button
        isCompact
        label={t("folders.showMatches", { count: matches.length })}
        onPress={onShowAll}
      />
    </EmptyState>
  )
}
