import type { ComponentRef, ReactNode, Ref } from "react"
import { TextInput, View, type TextInputProps } from "react-native"

import { useThemeColors } from "@/hooks/useThemeColors"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { ErrorText } from "./ErrorText"
import { Icon, type IconComponent } from "./Icon"
import { useContrastingBackground } from "./surfaceContext"
import { Text } from "./Text"

export type TextFieldProps = TextInputProps & {
  label: string
  /** For a field whose icon and placeholder already explain it. Screen readers keep the label. */
  isLabelHidden?: boolean
  icon?: IconComponent
  error?: string
  trailing?: ReactNode
  ref?: Ref<ComponentRef<typeof TextInput>>
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  trailing,
  className,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors()
  const backgroundClass = useContrastingBackground()
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" className="px-1 font-semibold">
          {label}
        </Text>
      )}
      <View
        className={mergeClasses(
          "flex-row items-center gap-2.5 rounded-control border pl-3.5",
          backgroundClass,
          error ? "border-red-label" : "border-transparent"
        )}
      >
        {icon && <Icon icon={icon} color="muted-foreground" size={18} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors["muted-foreground"]}
          cursorColor={colors["blue-label"]}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={mergeClasses(
            "min-h-[46px] min-w-0 flex-1 py-3 pl-0 pr-3.5 font-sans text-[16px] text-foreground",
            inputProps.multiline && "min-h-24",
            className
          )}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
    </View>
  )
}
