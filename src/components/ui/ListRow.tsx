import Check from "lucide-react-native/icons/check"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { Platform, Pressable, View } from "react-native"

import type { Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon, type IconComponent } from "./Icon"
import { IconTile } from "./IconTile"
import { SwitchIndicator } from "./SwitchIndicator"
import { Text } from "./Text"

type ListRowProps = {
  label: string
  description?: string
  /** Shown at the end of the row. */
  value?: string
  icon?: IconComponent
  hue?: Hue
  /** "button" ends in a chevron, "menuitem" in nothing, and the others show `isChecked`. */
  role?: "button" | "menuitem" | "switch" | "radio" | "checkbox"
  isChecked?: boolean
  disabled?: boolean
  /** Without it the row is static. */
  onPress?: () => void
  /** A control at the end of a static row. */
  children?: ReactNode
}

const ROW_CLASSES = "min-h-[58px] flex-row items-center gap-3 px-3.5 py-2.5"

export function ListRow({
  label,
  description,
  value,
  icon,
  hue = "blue",
  role = "button",
  isChecked,
  disabled,
  onPress,
  children,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} hue={hue} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text className={mergeClasses(hue === "red" && "text-red-label")}>{label}</Text>
          {!!description && <Text variant="caption">{description}</Text>}
        </View>
        {!!value && (
          <Text variant="secondary" className="max-w-full">
            {value}
          </Text>
        )}
      </View>
      {children}
    </>
  )

  return (
    <View>
      <View className="mx-3.5 h-px bg-border" />
      {onPress ? (
        <Pressable
          // iOS has no trait for a menu item, which VoiceOver would read as plain text.
          role={role === "menuitem" && Platform.OS === "ios" ? "button" : role}
          aria-label={value ? `${label}, ${value}` : label}
          accessibilityHint={description}
          aria-checked={isChecked}
          disabled={disabled}
          className={mergeClasses(ROW_CLASSES, "active:bg-muted", disabled && "opacity-40")}
          onPress={() => void onPress()}
        >
          {content}
          {role === "button" && <Icon icon={ChevronRight} color="muted-foreground" size={18} />}
          {role === "switch" && <SwitchIndicator isOn={!!isChecked} />}
          {role !== "switch" && isChecked && (
            <Icon icon={Check} color="blue-label" strokeWidth={2.6} />
          )}
        </Pressable>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
    </View>
  )
}
