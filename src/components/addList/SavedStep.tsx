import { useNavigation } from "@react-navigation/native"
import Brain from "lucide-react-native/icons/brain"
import Camera from "lucide-react-native/icons/camera"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { StackHeader } from "@/components/ui/StackHeader"

export function SavedStep({ personIds }: { personIds: string[] }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <>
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
          onPress={() => navigation.navigate("PhotoRound", { personIds })}
        />
        <Button
          icon={Brain}
          label={t("addList.quiz")}
          onPress={() =>
            navigation.navigate("QuizSession", { scope: { type: "people", personIds } })
          }
        />
        <Button
          variant="plain"
          isCompact
          label={t("common.done")}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </>
  )
}
