import { View } from "react-native"

import { Icon, type IconComponent } from "@/components/ui/Icon"
import { NameBadge } from "@/components/ui/NameBadge"
import { ShrinkablePicture } from "@/components/ui/ShrinkablePicture"
import type { Hue } from "@/lib/theme/hues"

/** A fan of name badges, with `icon` on the front one. */
export function UnlimitedPicture({ icon, hue }: { icon: IconComponent; hue: Hue }) {
  return (
    <ShrinkablePicture height={196}>
      <View className="h-44 w-[272px] items-center justify-end">
        <NameBadge
          hue="pink"
          className="absolute left-1 top-4 w-36 -rotate-12"
          contentClassName="h-12"
        />
        <NameBadge
          hue="purple"
          className="absolute right-1 top-3 w-36 rotate-9"
          contentClassName="h-12"
        />
        <NameBadge
          hue={hue}
          className="w-44 -rotate-2 shadow-xl"
          contentClassName="h-[68px] items-center justify-center"
        >
          <Icon icon={icon} color={`${hue}-label`} size={44} strokeWidth={2.4} />
        </NameBadge>
      </View>
    </ShrinkablePicture>
  )
}
