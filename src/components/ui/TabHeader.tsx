import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./Text"

/** The large title of a tab, with `children` as its actions. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-3">
      <Text role="heading" variant="title" className="grow" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
      {children}
    </View>
  )
}
