import { View } from "react-native"

import { PersonFolderChips } from "@/components/folders/PersonFolderChips"
import { PersonPortrait } from "@/components/pictures/PersonPortrait"
import { Text } from "@/components/ui/Text"
import type { PersonEntry } from "@/lib/people/entries"

export function PersonSummary({ entry }: { entry: PersonEntry }) {
  const { person } = entry
  const subtitle = [person.pronunciation, person.role, person.company].filter(Boolean).join(" · ")
  return (
    <View className="flex-row items-start gap-4">
      <PersonPortrait person={person} />
      <View className="min-h-[88px] flex-1 justify-center">
        <Text role="heading" variant="title" className="text-[27px] leading-[32px]" selectable>
          {person.name}
        </Text>
        {subtitle !== "" && <Text variant="secondary">{subtitle}</Text>}
        <PersonFolderChips entry={entry} />
      </View>
    </View>
  )
}
