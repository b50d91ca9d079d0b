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
      {children}
      {!isFirst && <View className="absolute inset-x-3.5 top-0 h-px bg-border" />}
    </View>
  )
}
