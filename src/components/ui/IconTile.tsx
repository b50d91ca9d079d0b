import { View } from "react-native"

import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon, type IconComponent } from "./Icon"

type IconTileProps = { icon: IconComponent; hue: Hue; size?: number }

export function IconTile({ icon, hue, size = 34 }: IconTileProps) {
  return (
    <View
      className={mergeClasses("items-center justify-center", HUE_CLASSES[hue].surface)}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon icon={icon} color={`${hue}-label`} size={Math.round(size * 0.53)} />
    </View>
  )
}
