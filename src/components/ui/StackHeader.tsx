import { useNavigation } from "@react-navigation/native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

type StackHeaderProps = { title?: string; hasBackButton?: boolean; children?: ReactNode }

/** The header of a pushed screen, with `children` as its actions. */
export function StackHeader({ title, hasBackButton = true, children }: StackHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-3">
      {hasBackButton && (
        <IconButton
          icon={ChevronLeft}
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1">
        {!!title && (
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}
