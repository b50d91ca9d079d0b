import { Pressable } from "react-native"

import { Icon, type IconComponent } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"

type ActionTileProps = {
  icon: IconComponent
  label: string
  accessibilityLabel?: string
  disabled?: boolean
  onPress: () => void
}

export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  disabled,
  onPress,
}: ActionTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      className="min-h-16 flex-1 items-center gap-1 rounded-card bg-card px-1 py-2.5 active:opacity-60"
      onPress={() => void onPress()}
    >
      <Icon icon={icon} color="blue-label" size={22} />
      <Text
        className="text-center text-[14px] font-semibold leading-[18px]"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Pressable>
  )
}
