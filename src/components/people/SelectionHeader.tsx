import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import type { PersonEntry } from "@/lib/people/entries"

import type { SelectionState } from "./usePeopleSelection"

type SelectionHeaderProps = {
  selection: SelectionState
  /** The people that "Select all" adds: those listed at the moment. */
  entries: PersonEntry[]
}

/** Replaces the screen's header while people are being selected. */
export function SelectionHeader({ selection, entries }: SelectionHeaderProps) {
  const { t } = useTranslation()
  const { selectedIds, selectedPeople, select, stop } = selection
  const isEveryoneSelected = entries.every(entry => selectedIds?.has(entry.person.id))

  function toggleAll() {
    const listedIds = entries.map(entry => entry.person.id)
    select(isEveryoneSelected ? [] : [...(selectedIds ?? []), ...listedIds])
  }

  return (
    <View className="min-h-[68px] flex-row items-center gap-3 py-3 pl-4 pr-1.5">
      <IconButton icon={X} label={t("selection.cancel")} onPress={stop} />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        className="flex-1"
        maxFontSizeMultiplier={1.4}
      >
        {t("selection.count", { count: selectedPeople.length })}
      </Text>
      <Button
        variant="plain"
        isCompact
        className="max-w-[40%]"
        label={t(isEveryoneSelected ? "selection.selectNone" : "selection.selectAll")}
        onPress={toggleAll}
      />
    </View>
  )
}
