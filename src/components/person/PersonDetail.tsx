import { useNavigation } from "@react-navigation/native"
import Brain from "lucide-react-native/icons/brain"
import Pencil from "lucide-react-native/icons/pencil"
import { useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SaveToContactsTile } from "@/components/contacts/SaveToContactsTile"
import { MetAgainTile } from "@/components/encounters/MetAgainTile"
import { PersonHookCard } from "@/components/memoryHooks/PersonHookCard"
import { IconButton } from "@/components/ui/IconButton"
import { ScreenScrollView } from "@/components/ui/ScreenScrollView"
import { StackHeader } from "@/components/ui/StackHeader"
import type { PersonEntry } from "@/lib/people/entries"
import type { RootStackParamList } from "@/navigation/routes"

import { ActionTile } from "./ActionTile"
import { PersonMenuButton } from "./PersonMenuButton"
import { PersonNotes } from "./PersonNotes"
import { PersonSections } from "./PersonSections"
import { PersonSummary } from "./PersonSummary"

/** Past this scroll offset, the name in `PersonSummary` is under the header. */
const NAME_HIDDEN_OFFSET = 48

type PersonDetailProps = {
  entry: PersonEntry
  /** Absent in the pane beside the list. */
  onClose?: () => void
}

export function PersonDetail({ entry, onClose }: PersonDetailProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // The name and hook appear first, and the map and the rest follow in the next render.
  const showsSections = useDeferredValue(true, false)
  const [isNameHidden, setIsNameHidden] = useState(false)
  const { person } = entry
  const personId = person.id

  function openEditor(focusedField?: RootStackParamList["EditPerson"]["focusedField"]) {
    navigation.navigate("EditPerson", { personId, focusedField })
  }

  function openQuiz() {
    navigation.navigate("QuizSession", { scope: { type: "people", personIds: [personId] } })
  }

  return (
    <>
      <StackHeader
        title={isNameHidden ? person.name : undefined}
        isTitleCompact
        hasBackButton={!!onClose}
      >
        <IconButton icon={Pencil} label={t("common.edit")} onPress={openEditor} />
        <PersonMenuButton person={person} onEdit={openEditor} onDeleted={onClose} />
      </StackHeader>
      <ScreenScrollView
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }
      >
        <PersonSummary entry={entry} />
        <PersonHookCard entry={entry} />
        <View className="flex-row gap-2">
          <ActionTile icon={Brain} label={t("person.quizMe")} onPress={openQuiz} />
          <MetAgainTile person={person} />
          <SaveToContactsTile person={person} />
        </View>
        <PersonNotes person={person} />
        {showsSections && <PersonSections entry={entry} onEdit={openEditor} />}
      </ScreenScrollView>
    </>
  )
}
