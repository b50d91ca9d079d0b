import { isEqual } from "es-toolkit/predicate/isEqual"
import Clock from "lucide-react-native/icons/clock"
import Folder from "lucide-react-native/icons/folder"
import MapPin from "lucide-react-native/icons/map-pin"
import Target from "lucide-react-native/icons/target"
import Users from "lucide-react-native/icons/users"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { IconComponent } from "@/components/ui/Icon"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Sheet } from "@/components/ui/overlay/Sheet"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { SearchField } from "@/components/ui/SearchField"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { useDueCount } from "@/hooks/useDueCount"
import { maskText } from "@/lib/quiz/mask"
import { listMostMissed } from "@/lib/quiz/progress"
import { DUE_SCOPE, type QuizScope } from "@/lib/quiz/scope"
import {
  filterChoices,
  listFolderChoices,
  listPlaceChoices,
  type ScopeChoice,
} from "@/lib/quiz/scopeChoices"
import { useRecordStore } from "@/lib/records/store"
import { getHue, type Hue } from "@/lib/theme/hues"

import { StateCounts } from "./StateCounts"

/** A sheet is not virtualised, so further places are found by searching. */
const MAX_PLACE_COUNT = 12

type ScopeSheetProps = {
  selectedScope: QuizScope
  /** The name on the card being asked, which no label may show. */
  hiddenName: string | undefined
  onSelect: (scope: QuizScope) => void
}

export function ScopeSheet({ selectedScope, hiddenName, onSelect }: ScopeSheetProps) {
  const { t } = useTranslation()
  const { close } = useOverlay()
  const records = useRecordStore()
  const dueCount = useDueCount()
  const [query, setQuery] = useState("")
  const mostMissedIds = listMostMissed(records).map(({ person }) => person.id)
  const allFolders = listFolderChoices(records)
  const allPlaces = listPlaceChoices(records)
  const folders = filterChoices(allFolders, query)
  const places = filterChoices(allPlaces, query)

  function renderRow(choice: ScopeChoice, icon: IconComponent, hue: Hue) {
    return (
      <ListRow
        key={JSON.stringify(choice.scope)}
        role="radio"
        icon={icon}
        hue={hue}
        label={choice.label}
        description={choice.description}
        value={t("common.personCount", { count: choice.personCount })}
        isChecked={isEqual(choice.scope, selectedScope)}
        onPress={() => {
          close()
          onSelect(choice.scope)
        }}
      />
    )
  }

  function renderGroup(title: string, choices: ScopeChoice[]) {
    if (choices.length === 0) return null
    const maskHiddenName = (text: string) => (hiddenName ? maskText(text, hiddenName) : text)
    return (
      <View>
        <SectionHeading title={title} className="pb-0" />
        <View role="radiogroup" aria-label={title} className="-mx-2.5">
          <ListSection>
            {choices.map(({ scope, label, description, personCount }) =>
              renderRow(
                {
                  scope,
                  label: maskHiddenName(label),
                  description: maskHiddenName(description ?? ""),
                  personCount,
                },
                scope.type === "folder" ? Folder : MapPin,
                scope.type === "folder" ? getHue(scope.folderId) : "teal"
              )
            )}
          </ListSection>
        </View>
      </View>
    )
  }

  const dueChoice = { scope: DUE_SCOPE, label: t("quiz.scope.due"), personCount: dueCount }
  const allChoice: ScopeChoice = {
    scope: { type: "all" },
    label: t("quiz.scope.all"),
    personCount: records.people.size,
  }
  const mostMissedChoice: ScopeChoice = {
    scope: { type: "people", personIds: mostMissedIds },
    label: t("quiz.progress.mostMissed"),
    personCount: mostMissedIds.length,
  }

  return (
    <Sheet title={t("quiz.scope.title")}>
      {query === "" && <StateCounts />}
      {query === "" && (
        <View role="radiogroup" aria-label={t("quiz.scope.title")} className="-mx-2.5">
          <ListSection>
            {renderRow(dueChoice, Clock, "blue")}
            {renderRow(allChoice, Users, "purple")}
            {mostMissedIds.length > 0 && renderRow(mostMissedChoice, Target, "orange")}
          </ListSection>
        </View>
      )}
      {allPlaces.length > MAX_PLACE_COUNT && (
        <SearchField
          value={query}
          placeholder={t("quiz.scope.searchPlaceholder")}
          onChangeText={setQuery}
        />
      )}
      {renderGroup(t("quiz.scope.folders"), folders)}
      {renderGroup(t("quiz.scope.places"), places.slice(0, MAX_PLACE_COUNT))}
      {places.length > MAX_PLACE_COUNT && (
        <Text variant="caption" className="px-1">
          {t("quiz.scope.morePlaces", { count: places.length - MAX_PLACE_COUNT })}
        </Text>
      )}
      {query !== "" && folders.length + places.length === 0 && (
        <Text variant="secondary" className="px-1 py-3">
          {t("quiz.scope.noMatch")}
        </Text>
      )}
    </Sheet>
  )
}
