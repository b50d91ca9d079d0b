import { View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { mergeClasses } from "@/lib/theme/mergeClasses"
import { SPRING } from "@/lib/theme/motion"

const THUMB_TRAVEL = 20

/** The picture of a switch. The whole row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }))
  return (
    <View
      className={mergeClasses(
        "h-[30px] w-[50px] rounded-full p-0.5",
        isOn ? "bg-blue-fill" : "bg-muted-foreground/45"
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="size-[26px] rounded-full bg-on-fill" />
      </Animated.View>
    </View>
  )
}
