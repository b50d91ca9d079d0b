import { Pressable } from "react-native"

import type { ColorToken } from "@/lib/theme/colorTokens"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon, type IconComponent } from "./Icon"

type IconButtonProps = {
  icon: IconComponent
  label: string
  onPress: () => void
  color?: ColorToken
  disabled?: boolean
  className?: string
}

export function IconButton({ icon, label, color, disabled, className, onPress }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={mergeClasses(
        "size-11 items-center justify-center rounded-control bg-card active:opacity-60",
        disabled && "opacity-40",
        className
      )}
      onPress={() => void onPress()}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  )
}
