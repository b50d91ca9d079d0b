import { useNavigation } from "@react-navigation/native"
import Brain from "lucide-react-native/icons/brain"
import Camera from "lucide-react-native/icons/camera"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { StackHeader } from "@/components/ui/StackHeader"
import { hideToast } from "@/components/ui/toast/showToast"

export function SavedStep({ personIds }: { personIds: string[] }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  // Undo would delete the people that the next screen shows.
  function openPhotoRound() {
    hideToast()
    navigation.navigate("PhotoRound", { personIds })
  }

  function openQuiz() {
    hideToast()
    navigation.navigate("QuizSession", { scope: { type: "people", personIds } })
  }

  return (
    // The padding keeps the buttons above an Undo toast of two lines.
    <View className="flex-1 pb-[72px]">
      <StackHeader />
      <EmptyState
        icon={Users}
        hue="green"
        title={t("addList.saved", { count: personIds.length })}
        message={t("addList.savedMessage")}
      >
        <Button
          variant="raised"
          icon={Camera}
          label={t("addList.addPhotos")}
          onPress={openPhotoRound}
        />
        <Button icon={Brain} label={t("addList.quiz")} onPress={openQuiz} />
        <Button
          variant="plain"
          isCompact
          label={t("common.done")}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </View>
  )
}
