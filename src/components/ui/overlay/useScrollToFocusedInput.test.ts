import { renderHook } from "@testing-library/react-native"
import { TextInput } from "react-native"

import { useScrollToFocusedInput } from "./useScrollToFocusedInput"

/** Shrinks a view scrolled to `scrollOffset` to 300 pt. The focused input spans 500 to 548 pt. */
async function shrinkScrollView(scrollOffset: number) {
  const input = { measureLayout: (_content, onSuccess) => onSuccess(0, 500, 200, 48) }
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input)
  const { result } = await renderHook(() => useScrollToFocusedInput(true))
  const { scrollViewRef, contentRef, handleScroll, handleLayout } = result.current
  const scrollTo = jest.fn()
  scrollViewRef.current = { scrollTo }
  contentRef.current = {}

  handleScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } })
  handleLayout({ nativeEvent: { layout: { height: 300 } } })
  return scrollTo
}

test("an input below the visible area is scrolled into it", async () => {
  expect(await shrinkScrollView(0)).toHaveBeenCalledWith({ y: 260 })
})

test("a visible input causes no scroll", async () => {
  expect(await shrinkScrollView(400)).not.toHaveBeenCalled()
})
