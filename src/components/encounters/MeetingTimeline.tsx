import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useDateFormat"
import { usePlaceLabel } from "@/hooks/usePlaceLabel"
import type { Meeting, PersonEntry } from "@/lib/people/entries"
import { getHue, HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { EncounterSheet } from "./EncounterSheet"

export function MeetingTimeline({ entry: { person, meetings } }: { entry: PersonEntry }) {
  const { t } = useTranslation()
  if (meetings.length === 1) return null

  return (
    <View>
      <SectionHeading title={t("encounters.title")} />
      <Card className="py-1.5">
        {meetings.map((meeting, index) => (
          <MeetingRow
            key={meeting.encounter?.id ?? person.id}
            meeting={meeting}
            hue={getHue(person.id)}
            isFirst={index === 0}
            isLast={index === meetings.length - 1}
          />
        ))}
      </Card>
    </View>
  )
}

type MeetingRowProps = { meeting: Meeting; hue: Hue; isFirst: boolean; isLast: boolean }

function MeetingRow({
  meeting: { metAt, place, encounter },
  hue,
  isFirst,
  isLast,
}: MeetingRowProps) {
  const { t } = useTranslation()
  const placeLabel = usePlaceLabel(place)
  const timeText = useDateFormat().formatDayAndTime(metAt)
  const detail = encounter ? encounter.note : t("encounters.firstMeeting")

  const content = (
    <>
      <View className="w-3 items-center self-stretch">
        <View className={mergeClasses("h-3.5 w-0.5", !isFirst && "bg-muted")} />
        <View className={mergeClasses("size-3 rounded-full", HUE_CLASSES[hue].fill)} />
        <View className={mergeClasses("w-0.5 flex-1", !isLast && "bg-muted")} />
      </View>
      <View className="flex-1 py-2.5">
        <Text variant="label">{placeLabel}</Text>
        <Text variant="caption">{timeText}</Text>
        {!!detail && (
          <Text
            variant="secondary"
            className={mergeClasses("pt-0.5", encounter && "text-foreground")}
          >
            {detail}
          </Text>
        )}
      </View>
    </>
  )

  if (!encounter) return <View className="flex-row gap-3 px-4">{content}</View>
  return (
    <Pressable
      role="button"
      aria-label={[t("encounters.metAgain"), placeLabel, timeText, detail]
        .filter(Boolean)
        .join(", ")}
      className="flex-row items-center gap-3 px-4 active:bg-muted"
      onPress={() => openOverlay(<EncounterSheet encounter={encounter} place={place} />)}
    >
      {content}
      <Icon icon={ChevronRight} color="muted-foreground" size={18} />
    </Pressable>
  )
}
