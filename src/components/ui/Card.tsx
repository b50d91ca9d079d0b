import { View, type ViewProps } from "react-native"

import { mergeClasses } from "@/lib/theme/mergeClasses"

export function Card({ className, ...props }: ViewProps) {
  return (
    <View className={mergeClasses("overflow-hidden rounded-card bg-card", className)} {...props} />
  )
}
