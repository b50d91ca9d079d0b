import { useNavigation } from "@react-navigation/native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

type StackHeaderProps = {
  title?: string
  /** One smaller line, for a title that repeats a heading which has scrolled away. */
  isTitleCompact?: boolean
  hasBackButton?: boolean
  children?: ReactNode
}

/** The header of a pushed screen, with `children` as its actions. */
export function StackHeader({
  title,
  isTitleCompact,
  hasBackButton = true,
  children,
}: StackHeaderProps) {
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
          <Text
            role="heading"
            variant={isTitleCompact ? "name" : "heading"}
            numberOfLines={isTitleCompact ? 1 : 2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}
