import { useEffect, useState } from "react"
import { KeyboardController, KeyboardEvents } from "react-native-keyboard-controller"

function getKeyboardHeight() {
  return KeyboardController.isVisible() ? KeyboardController.state().height : 0
}

/**
 * The height that the keyboard has or is moving to. Unlike `useKeyboardState`, it becomes 0 when
 * the keyboard starts to hide, so that a layout moves with the keyboard instead of after it.
 */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(getKeyboardHeight)

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener("keyboardWillShow", event => setHeight(event.height)),
      KeyboardEvents.addListener("keyboardWillHide", () => setHeight(0)),
      // For a component that mounts while the keyboard is hiding.
      KeyboardEvents.addListener("keyboardDidHide", () => setHeight(0)),
    ]
    return () => subscriptions.forEach(subscription => subscription.remove())
  }, [])

  return height
}
