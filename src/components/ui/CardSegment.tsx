import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClasses } from "@/lib/theme/mergeClasses"

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode }

/** One row of a virtualised list, drawn so that consecutive rows form one card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      className={mergeClasses(
        "overflow-hidden bg-card",
        isFirst && "rounded-t-card",
        isLast && "rounded-b-card"
      )}
    >
      {!isFirst && <View className="mx-3.5 h-px bg-border" />}
      {children}
    </View>
  )
}
