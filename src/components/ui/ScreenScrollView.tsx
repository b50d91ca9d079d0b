import type { ReactNode } from "react"
import { View, type ScrollViewProps } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"

const KEYBOARD_GAP = 40

type ScreenScrollViewProps = Pick<ScrollViewProps, "onScroll"> & { children: ReactNode }

/** A screen's padded, scrolling content. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ onScroll, children }: ScreenScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
    >
      <View className="grow gap-3 px-4 pb-6">{children}</View>
    </KeyboardAwareScrollView>
  )
}
