import { useRef, type ComponentRef } from "react"
import {
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from "react-native"

const INPUT_GAP = 12

/**
 * Keeps the focused input visible when the keyboard shrinks a `ScrollView`. Android does this by
 * itself, but iOS scrolls only at the moment of focus, before the view has shrunk.
 */
export function useScrollToFocusedInput(isKeyboardVisible: boolean) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const contentRef = useRef<ComponentRef<typeof View>>(null)
  const scrollOffset = useRef(0)

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return
    // The callback is not called for an input outside `contentRef`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + INPUT_GAP - layout.height
        if (minOffset > scrollOffset.current) scrollViewRef.current?.scrollTo({ y: minOffset })
      }
    )
  }

  return { scrollViewRef, contentRef, handleScroll, handleLayout }
}
