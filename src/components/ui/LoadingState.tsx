import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { useThemeColors } from "@/hooks/useThemeColors"

export function LoadingState() {
  const { t } = useTranslation()
  const colors = useThemeColors()
  return (
    <View className="flex-1 items-center justify-center p-6">
      <ActivityIndicator aria-label={t("common.loading")} color={colors["muted-foreground"]} />
    </View>
  )
}
