import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { announceText } from "@/components/ui/announceText"
import { Button } from "@/components/ui/Button"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { StackHeader } from "@/components/ui/StackHeader"
import { Text } from "@/components/ui/Text"
import { useServices } from "@/hooks/useServices"
import { createPersonTarget } from "@/lib/images/createPersonTarget"
import type { Person } from "@/lib/records/types"

import { CameraPanel } from "./CameraPanel"
import { usePhotoReview } from "./usePhotoReview"

type PhotoRoundStepProps = {
  person: Person
  index: number
  total: number
  onNext: (hasAddedPhoto: boolean) => void
}

/** Photographs one person. It stays mounted between people, so that the camera keeps running. */
export function PhotoRoundStep({ person, index, total, onNext }: PhotoRoundStepProps) {
  const { t } = useTranslation()
  const services = useServices()
  const review = usePhotoReview(createPersonTarget(services, person.id, "photoUri"), () =>
    onNext(true)
  )

  useEffect(() => {
    announceText(person.name)
  }, [person.name])

  function skipPerson() {
    review.discardPhoto()
    onNext(false)
  }

  return (
    <>
      <StackHeader title={person.name}>
        <Button
          isCompact
          label={t("photoRound.skip")}
          disabled={review.isBusy}
          onPress={skipPerson}
        />
      </StackHeader>
      <View className="flex-row items-center gap-3 px-4 pb-3">
        <ProgressBar label={t("photoRound.progress")} fraction={index / total} className="flex-1" />
        <Text variant="caption" className="font-semibold">
          {t("photoRound.position", { position: index + 1, total })}
        </Text>
      </View>
      <CameraPanel review={review} />
    </>
  )
}
