import Check from "lucide-react-native/icons/check"
import MapPin from "lucide-react-native/icons/map-pin"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useDateFormat"
import { usePlaceLabel } from "@/hooks/usePlaceLabel"
import type { PersonEntry } from "@/lib/people/entries"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Avatar } from "./Avatar"

type PersonRowProps = {
  entry: PersonEntry
  /** Defined while several people are being selected. */
  isSelected?: boolean
  /** Marks the person shown in the detail pane. */
  isHighlighted?: boolean
  onPress: (personId: string) => void
  onLongPress?: (personId: string) => void
}

export function PersonRow({
  entry,
  isSelected,
  isHighlighted,
  onPress,
  onLongPress,
}: PersonRowProps) {
  const { person, meetings } = entry
  const placeLabel = usePlaceLabel(meetings[0].place)
  const timeText = useDateFormat().formatRecentTime(meetings[0].metAt)

  return (
    <Pressable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={[person.name, person.hook, placeLabel, timeText].filter(Boolean).join(", ")}
      className={mergeClasses(
        "flex-row items-center gap-3 px-3.5 py-3 active:bg-muted",
        // Lighter than a selection, so that a blue avatar keeps its outline.
        isHighlighted && "bg-blue-surface/60",
        isSelected && "bg-blue-surface"
      )}
      onPress={() => onPress(person.id)}
      onLongPress={onLongPress && (() => onLongPress(person.id))}
    >
      {isSelected ? (
        <View className="size-[46px] items-center justify-center rounded-control bg-blue-fill">
          <Icon icon={Check} color="on-fill" size={24} strokeWidth={2.6} />
        </View>
      ) : (
        <Avatar person={person} />
      )}
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text variant="name" className="min-w-0 flex-1" numberOfLines={2}>
            {person.name}
          </Text>
          <Text variant="caption">{timeText}</Text>
        </View>
        {!!person.hook && (
          <Text variant="secondary" className="text-foreground" numberOfLines={1}>
            {person.hook}
          </Text>
        )}
        <View className="flex-row items-center gap-1">
          <Icon icon={MapPin} color="muted-foreground" size={12} />
          <Text variant="caption" className="flex-1" numberOfLines={1}>
            {placeLabel}
          </Text>
        </View>
      </View>
    </Pressable>
  )
}
