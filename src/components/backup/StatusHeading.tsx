import { View } from "react-native"

import type { IconComponent } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import type { Hue } from "@/lib/theme/hues"

type StatusHeadingProps = { icon: IconComponent; hue: Hue; title: string; message: string }

export function StatusHeading({ icon, hue, title, message }: StatusHeadingProps) {
  return (
    <View aria-live="polite" collapsable={false} className="items-center gap-2 px-2 py-3">
      <IconTile icon={icon} hue={hue} size={64} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="max-w-96 text-center text-muted-foreground">{message}</Text>
    </View>
  )
}
