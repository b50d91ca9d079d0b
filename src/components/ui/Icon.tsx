import type { LucideIcon } from "lucide-react-native"

import { useThemeColors } from "@/hooks/useThemeColors"
import type { ColorToken } from "@/lib/theme/colorTokens"

export type IconComponent = LucideIcon

type IconProps = { icon: IconComponent; color?: ColorToken; size?: number; strokeWidth?: number }

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = "foreground", size = 20, strokeWidth = 2 }: IconProps) {
  const colors = useThemeColors()
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  )
}
