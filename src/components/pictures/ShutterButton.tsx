import { useTranslation } from "react-i18next"
import { ActivityIndicator, Pressable, View } from "react-native"

import { useThemeColors } from "@/hooks/useThemeColors"
import { mergeClasses } from "@/lib/theme/mergeClasses"

type ShutterButtonProps = { isBusy: boolean; disabled: boolean; onPress: () => void }

export function ShutterButton({ isBusy, disabled, onPress }: ShutterButtonProps) {
  const { t } = useTranslation()
  const colors = useThemeColors()
  return (
    <Pressable
      role="button"
      aria-label={t("pictures.takePhoto")}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={mergeClasses(
        "size-[76px] rounded-full border-4 border-blue-fill p-1 active:opacity-60",
        disabled && "opacity-40"
      )}
      onPress={() => onPress()}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-blue-fill">
        {isBusy && <ActivityIndicator aria-hidden color={colors["on-fill"]} />}
      </View>
    </Pressable>
  )
}
