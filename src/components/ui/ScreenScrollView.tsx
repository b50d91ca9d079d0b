import type { ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"

const KEYBOARD_GAP = 40

/** A screen's padded, scrolling content. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
    >
      <View className="grow gap-3 px-4 pb-6">{children}</View>
    </KeyboardAwareScrollView>
  )
}
