import { ActivityIndicator, Pressable, View } from "react-native"

import { useThemeColors } from "@/hooks/useThemeColors"
import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon, type IconComponent } from "./Icon"
import { RaisedSurface } from "./RaisedSurface"
import { Text } from "./Text"

type ButtonProps = {
  label: string
  onPress: () => void
  /** A screen has at most one "raised" button: the action that is waiting. */
  variant?: "raised" | "tinted" | "plain"
  hue?: Hue
  icon?: IconComponent
  /** A second line. Screen readers get it as the hint. */
  caption?: string
  isCompact?: boolean
  isLoading?: boolean
  disabled?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = "tinted",
  hue = "blue",
  icon,
  caption,
  isCompact = false,
  isLoading = false,
  disabled = false,
  className,
}: ButtonProps) {
  const colors = useThemeColors()
  const isRaised = variant === "raised"
  const colorToken = isRaised ? "on-fill" : (`${hue}-label` as const)
  const textClasses = mergeClasses(
    "text-center",
    isRaised ? "text-on-fill" : HUE_CLASSES[hue].label
  )
  const contentClasses = "flex-row items-center justify-center gap-2 px-3.5 py-1.5"

  const content = (
    <>
      {isLoading && <ActivityIndicator aria-hidden color={colors[colorToken]} />}
      {icon && !isLoading && <Icon icon={icon} color={colorToken} size={18} strokeWidth={2.4} />}
      <View className="shrink">
        <Text
          variant={isCompact ? "label" : "body"}
          className={mergeClasses("font-bold", textClasses)}
        >
          {label}
        </Text>
        {!!caption && (
          <Text variant="caption" className={textClasses}>
            {caption}
          </Text>
        )}
      </View>
    </>
  )

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={caption}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClasses(
        "justify-center",
        isCompact ? "min-h-11" : "min-h-[54px]",
        !isRaised && "rounded-control active:opacity-60",
        variant === "tinted" && HUE_CLASSES[hue].surface,
        disabled && "opacity-40",
        className
      )}
      onPress={() => void onPress()}
    >
      {({ pressed }) =>
        isRaised ? (
          <RaisedSurface hue={hue} isPressed={pressed} className={contentClasses}>
            {content}
          </RaisedSurface>
        ) : (
          <View className={contentClasses}>{content}</View>
        )
      }
    </Pressable>
  )
}
