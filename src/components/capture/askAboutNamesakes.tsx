import { StackActions, useNavigation } from "@react-navigation/native"
import Repeat from "lucide-react-native/icons/repeat"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "@/components/people/Avatar"
import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { Dialog } from "@/components/ui/overlay/Dialog"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { showDialog } from "@/components/ui/overlay/showDialog"
import { useOverlay } from "@/components/ui/overlay/useOverlay"
import { Text } from "@/components/ui/Text"
import { usePlaceLabel } from "@/hooks/usePlaceLabel"
import { i18n } from "@/lib/i18n"
import type { PersonEntry } from "@/lib/people/entries"
import type { Person } from "@/lib/records/types"

type NamesakeChoice = { type: "save" } | { type: "cancel" } | { type: "metAgain"; person: Person }

type ChoiceHandler = (choice: NamesakeChoice) => void

export function askAboutNamesakes(namesakes: PersonEntry[]) {
  return new Promise<NamesakeChoice>(resolve => {
    openOverlay(<NamesakeDialog namesakes={namesakes} onChoose={resolve} />, {
      onClose: () => resolve({ type: "cancel" }),
    })
  })
}

export function askToReplacePictures({ name }: Person) {
  return showDialog({
    title: i18n.t("encounters.replacePictures.title", { name }),
    confirmLabel: i18n.t("encounters.replacePictures.confirm"),
    cancelLabel: i18n.t("encounters.replacePictures.cancel"),
  })
}

function NamesakeDialog({
  namesakes,
  onChoose,
}: {
  namesakes: PersonEntry[]
  onChoose: ChoiceHandler
}) {
  const { t } = useTranslation()
  const { close } = useOverlay()

  function choose(choice: NamesakeChoice) {
    onChoose(choice)
    close()
  }

  return (
    <Dialog
      title={t("capture.namesakes.title", {
        count: namesakes.length,
        name: namesakes[0]?.person.name ?? "",
      })}
      actions={
        <>
          <Button
            variant="raised"
            label={t("capture.namesakes.save")}
            onPress={() => choose({ type: "save" })}
          />
          <Button variant="plain" isCompact label={t("common.cancel")} onPress={close} />
        </>
      }
    >
      {namesakes.map(entry => (
        <NamesakeRow key={entry.person.id} entry={entry} onChoose={choose} />
      ))}
    </Dialog>
  )
}

function NamesakeRow({
  entry: { person, place },
  onChoose,
}: {
  entry: PersonEntry
  onChoose: ChoiceHandler
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const placeLabel = usePlaceLabel(place)
  return (
    <View className="mt-1 rounded-card bg-background px-3 pb-1.5 pt-3">
      <View className="flex-row items-center gap-3">
        <Avatar person={person} size={40} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {person.hook ?? person.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {placeLabel}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-2 pt-1">
        <Chip
          label={t("capture.namesakes.view")}
          onPress={() => navigation.dispatch(StackActions.push("Person", { personId: person.id }))}
        />
        <Chip
          hue="blue"
          icon={Repeat}
          label={t("encounters.metAgain")}
          onPress={() => onChoose({ type: "metAgain", person })}
        />
      </View>
    </View>
  )
}
