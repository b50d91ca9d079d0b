import type { ReactNode } from "react"
import { Pressable, ScrollView } from "react-native"

import { mergeClasses } from "@/lib/theme/mergeClasses"

type CardContentProps = { className?: string; onPress: () => void; children: ReactNode }

/** The scrolling part of a card's side. A tap is a shortcut: "Show name" is the accessible control. */
export function CardContent({ className, onPress, children }: CardContentProps) {
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow" alwaysBounceVertical={false}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className={mergeClasses("grow gap-3 p-5", className)}
        onPress={() => onPress()}
      >
        {children}
      </Pressable>
    </ScrollView>
  )
}
