import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import type { Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon, type IconComponent } from "./Icon"
import { NameBadge } from "./NameBadge"
import { ShrinkablePicture } from "./ShrinkablePicture"
import { Text } from "./Text"

type EmptyStateProps = {
  /** Drawn on a tilted badge. */
  icon?: IconComponent
  hue?: Hue
  /** A `ShrinkablePicture` that replaces the badge. */
  picture?: ReactNode
  title: string
  message?: string
  /** Leaves out the picture and aligns the rest to the top, for use above the keyboard. */
  isCompact?: boolean
  /** The actions. */
  children?: ReactNode
}

/** Fills the remaining space, shrinking its picture and then scrolling when it does not fit. */
export function EmptyState({
  icon,
  hue = "blue",
  picture,
  title,
  message,
  isCompact = false,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={mergeClasses(
        "grow items-center gap-2 px-6",
        !isCompact && "justify-center pb-4 pt-2"
      )}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {!isCompact && picture}
      {!isCompact && icon && (
        <ShrinkablePicture height={156}>
          <NameBadge
            hue={hue}
            className="w-44 -rotate-3"
            contentClassName="h-[72px] items-center justify-center"
          >
            <Icon icon={icon} color={`${hue}-label`} size={36} />
          </NameBadge>
        </ShrinkablePicture>
      )}
      <Text role="heading" variant="heading" className="max-w-[340px] text-center">
        {title}
      </Text>
      {!!message && <Text className="max-w-80 text-center text-muted-foreground">{message}</Text>}
      {children && <View className="mt-3 w-full max-w-80 gap-2">{children}</View>}
    </ScrollView>
  )
}
