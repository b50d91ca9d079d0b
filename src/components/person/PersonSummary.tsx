import { View } from "react-native"

import { PersonFolderChips } from "@/components/folders/PersonFolderChips"
import { PersonPortrait } from "@/components/pictures/PersonPortrait"
import { Text } from "@/components/ui/Text"
import type { PersonEntry } from "@/lib/people/entries"

/** A longer name is set smaller, so that it does not fill the screen or break inside a word. */
const MAX_LARGE_NAME_LENGTH = 30

export function PersonSummary({ entry }: { entry: PersonEntry }) {
  const { person } = entry
  const subtitle = [person.pronunciation, person.role, person.company].filter(Boolean).join(" · ")
  const isLongName = person.name.length > MAX_LARGE_NAME_LENGTH
  return (
    <View className="flex-row items-start gap-4">
      <PersonPortrait person={person} />
      <View className="min-h-[88px] flex-1 justify-center">
        <Text
          role="heading"
          variant="title"
          className={
            isLongName
              ? "text-[20px] leading-[25px] tracking-[-0.4px]"
              : "text-[27px] leading-[32px]"
          }
          selectable
        >
          {person.name}
        </Text>
        {subtitle !== "" && <Text variant="secondary">{subtitle}</Text>}
        <PersonFolderChips entry={entry} />
      </View>
    </View>
  )
}
