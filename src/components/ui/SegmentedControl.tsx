import { useState } from "react"
import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { mergeClasses } from "@/lib/theme/mergeClasses"
import { SPRING } from "@/lib/theme/motion"

import { Text } from "./Text"

type SegmentedControlProps<Value> = {
  label: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const [segmentWidth, setSegmentWidth] = useState(0)
  const selectedIndex = options.findIndex(option => option.value === value)
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(selectedIndex * segmentWidth, SPRING) }],
  }))

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-muted"
      onLayout={event => setSegmentWidth(event.nativeEvent.layout.width / options.length)}
    >
      <Animated.View
        style={[{ position: "absolute", top: 0, bottom: 0, width: segmentWidth }, thumbStyle]}
      >
        <View className="m-[3px] flex-1 rounded-[11px] bg-card" />
      </Animated.View>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          className="min-h-11 flex-1 items-center justify-center px-1 active:opacity-60"
          onPress={() => onChange(option.value)}
        >
          <Text
            variant="label"
            className={mergeClasses(option.value !== value && "text-muted-foreground")}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
