import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { use, type ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { mergeClasses } from "@/lib/theme/mergeClasses"

type ScreenProps = { isFullWidth?: boolean; children: ReactNode }

/** The canvas inside the safe area, with its content in a centred column. */
export function Screen({ isFullWidth, children }: ScreenProps) {
  const insets = useSafeAreaInsets()
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isAboveTabBar ? 0 : insets.bottom,
      }}
    >
      <View className={mergeClasses("w-full flex-1", !isFullWidth && "max-w-2xl")}>{children}</View>
    </View>
  )
}
