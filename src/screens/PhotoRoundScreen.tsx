import Camera from "lucide-react-native/icons/camera"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { PhotoRoundStep } from "@/components/pictures/PhotoRoundStep"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"
import { useRecordStore } from "@/lib/records/store"
import type { ScreenProps } from "@/navigation/routes"

export function PhotoRoundScreen({ route, navigation }: ScreenProps<"PhotoRound">) {
  const { t } = useTranslation()
  const peopleById = useRecordStore(state => state.people)
  const isComplete = useRecordStore(state => state.isComplete)
  const [index, setIndex] = useState(0)
  const [photoCount, setPhotoCount] = useState(0)
  const people = route.params.personIds.flatMap(personId => peopleById.get(personId) ?? [])
  const person = people[index]

  function showNextPerson(hasAddedPhoto: boolean) {
    setIndex(index + 1)
    if (hasAddedPhoto) setPhotoCount(photoCount + 1)
  }

  if (isComplete && person) {
    return (
      <Screen>
        <PhotoRoundStep
          person={person}
          index={index}
          total={people.length}
          onNext={showNextPerson}
        />
      </Screen>
    )
  }
  return (
    <Screen>
      <StackHeader title={t("photoRound.title")} />
      {isComplete ? (
        <EmptyState
          icon={Camera}
          hue={photoCount > 0 ? "green" : "blue"}
          title={
            photoCount > 0
              ? t("photoRound.added", { count: photoCount })
              : t("photoRound.noneAdded")
          }
          message={t("photoRound.finishedMessage")}
        >
          <Button variant="raised" label={t("common.done")} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  )
}
