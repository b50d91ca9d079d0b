import Cake from "lucide-react-native/icons/cake"
import Plus from "lucide-react-native/icons/plus"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MeetingTimeline } from "@/components/encounters/MeetingTimeline"
import { PersonFollowUpRows } from "@/components/followUps/PersonFollowUpRows"
import { AddPictureChips } from "@/components/pictures/AddPictureChips"
import { PersonPictures } from "@/components/pictures/PersonPictures"
import { PersonPlaceCard } from "@/components/places/PersonPlaceCard"
import { PersonReminderRow } from "@/components/reminders/PersonReminderRow"
import { Chip } from "@/components/ui/Chip"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { useDateFormat } from "@/hooks/useDateFormat"
import type { PersonEntry } from "@/lib/people/entries"

type PersonSectionsProps = { entry: PersonEntry; onEdit: (field: "birthdayDay" | "note") => void }

/** The lower part of a person's page: place, follow-ups, reminders, pictures and meetings. */
export function PersonSections({ entry, onEdit }: PersonSectionsProps) {
  const { t } = useTranslation()
  const { formatBirthday } = useDateFormat()
  const { person } = entry
  const { id: personId, birthdayMonth, birthdayDay } = person

  return (
    <>
      <PersonPlaceCard entry={entry} />
      <ListSection>
        <PersonFollowUpRows personId={personId} />
        <PersonReminderRow personId={personId} />
        <ListRow
          icon={Cake}
          hue="pink"
          label={t("fields.birthday")}
          value={
            birthdayMonth && birthdayDay
              ? formatBirthday(birthdayMonth, birthdayDay)
              : t("common.add")
          }
          onPress={() => onEdit("birthdayDay")}
        />
      </ListSection>
      <PersonPictures person={person} />
      <View className="flex-row flex-wrap gap-x-2">
        <AddPictureChips person={person} />
        {!person.note && (
          <Chip
            icon={StickyNote}
            trailingIcon={Plus}
            label={t("fields.note")}
            accessibilityLabel={t("person.addNote")}
            onPress={() => onEdit("note")}
          />
        )}
      </View>
      <MeetingTimeline entry={entry} />
    </>
  )
}
