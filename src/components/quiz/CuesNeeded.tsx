import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

type CuesNeededProps = { personIds: string[]; onQuizAnyway: () => void }

/** Replaces cards that all have the same front, once no other card is left. */
export function CuesNeeded({ personIds, onQuizAnyway }: CuesNeededProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState
      icon={Camera}
      hue="orange"
      title={t("quiz.cuesNeeded.title", { personCount: personIds.length })}
      message={t("quiz.cuesNeeded.message")}
    >
      <Button
        variant="raised"
        icon={Camera}
        label={t("addList.addPhotos")}
        onPress={() => navigation.navigate("PhotoRound", { personIds })}
      />
      <Button
        variant="plain"
        isCompact
        label={t("quiz.cuesNeeded.quizAnyway")}
        onPress={onQuizAnyway}
      />
    </EmptyState>
  )
}
