import { useNavigation } from "@react-navigation/native"
import Brain from "lucide-react-native/icons/brain"
import Cake from "lucide-react-native/icons/cake"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Pencil from "lucide-react-native/icons/pencil"
import Plus from "lucide-react-native/icons/plus"
import StickyNote from "lucide-react-native/icons/sticky-note"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SaveToContactsTile } from "@/components/contacts/SaveToContactsTile"
import { MeetingTimeline } from "@/components/encounters/MeetingTimeline"
import { MetAgainTile } from "@/components/encounters/MetAgainTile"
import { PersonFollowUpRows } from "@/components/followUps/PersonFollowUpRows"
import { PersonHookCard } from "@/components/memoryHooks/PersonHookCard"
import { confirmAndDeletePeople } from "@/components/people/confirmAndDeletePeople"
import { AddPictureChips } from "@/components/pictures/AddPictureChips"
import { PersonPictures } from "@/components/pictures/PersonPictures"
import { PersonPlaceCard } from "@/components/places/PersonPlaceCard"
import { PersonReminderRow } from "@/components/reminders/PersonReminderRow"
import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { showMenu } from "@/components/ui/overlay/showMenu"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { StackHeader } from "@/components/ui/StackHeader"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useServices } from "@/hooks/useServices"
import type { PersonEntry } from "@/lib/people/entries"
import type { RootStackParamList } from "@/navigation/routes"

import { ActionTile } from "./ActionTile"
import { PersonNotes } from "./PersonNotes"
import { PersonSummary } from "./PersonSummary"

type PersonDetailProps = {
  entry: PersonEntry
  /** Absent in the pane beside the list. */
  onClose?: () => void
}

export function PersonDetail({ entry, onClose }: PersonDetailProps) {
  const { t } = useTranslation()
  const services = useServices()
  const navigation = useNavigation()
  const { formatBirthday } = useDateFormat()
  const { person } = entry
  const { id: personId, birthdayMonth, birthdayDay } = person

  function openEditor(focusedField?: RootStackParamList["EditPerson"]["focusedField"]) {
    navigation.navigate("EditPerson", { personId, focusedField })
  }

  function openQuiz() {
    navigation.navigate("QuizSession", { scope: { type: "people", personIds: [personId] } })
  }

  function openMenu() {
    showMenu({
      title: person.name,
      items: [
        { label: t("common.edit"), icon: Pencil, onPress: openEditor },
        {
          label: t("common.delete"),
          icon: Trash,
          hue: "red",
          onPress: () => confirmAndDeletePeople(services, [person], onClose),
        },
      ],
    })
  }

  return (
    <>
      <StackHeader hasBackButton={!!onClose}>
        <IconButton icon={Pencil} label={t("common.edit")} onPress={openEditor} />
        <IconButton
          icon={Ellipsis}
          label={t("person.actions", { name: person.name })}
          onPress={openMenu}
        />
      </StackHeader>
      <ScreenScrollView>
        <PersonSummary entry={entry} />
        <PersonHookCard entry={entry} />
        <View className="flex-row gap-2">
          <ActionTile icon={Brain} label={t("person.quizMe")} onPress={openQuiz} />
          <MetAgainTile person={person} />
          <SaveToContactsTile person={person} />
        </View>
        <PersonNotes person={person} />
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
            onPress={() => openEditor("birthdayDay")}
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
              onPress={() => openEditor("note")}
            />
          )}
        </View>
        <MeetingTimeline entry={entry} />
      </ScreenScrollView>
    </>
  )
}
