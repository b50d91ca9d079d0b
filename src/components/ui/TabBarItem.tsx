import { Platform, Pressable, View } from "react-native"

import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon, type IconComponent } from "./Icon"
import { Text } from "./Text"

type TabBarItemProps = {
  icon: IconComponent
  label: string
  isSelected: boolean
  badge?: { count: number; hue: Hue; label: string }
  onPress: () => void
}

const MAX_BADGE_COUNT = 99

export function TabBarItem({ icon, label, isSelected, badge, onPress }: TabBarItemProps) {
  const hasBadge = !!badge && badge.count > 0
  return (
    <Pressable
      // iOS has no trait for a tab, and announces a button inside a tab bar as one.
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-label={hasBadge ? `${label}, ${badge.label}` : label}
      aria-selected={isSelected}
      className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
      onPress={onPress}
    >
      <View>
        <Icon icon={icon} size={24} color={isSelected ? "blue-label" : "muted-foreground"} />
        {hasBadge && (
          <View className="absolute -top-1 left-3.5 w-10 items-start">
            <View
              className={mergeClasses(
                "h-[18px] min-w-[18px] items-center justify-center rounded-full px-1",
                HUE_CLASSES[badge.hue].fill
              )}
            >
              <Text
                className="text-[11px] font-bold leading-[14px] text-on-fill"
                maxFontSizeMultiplier={1}
              >
                {badge.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge.count}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        className={mergeClasses("text-[11.5px] font-semibold", isSelected && "text-blue-label")}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  )
}
