import { useState, type ReactNode } from "react"
import { View } from "react-native"

/** Below this scale the picture is illegible, and is left out. */
const MIN_SCALE = 0.4

type ShrinkablePictureProps = {
  /** The height of `children` at full size, with any space below them. */
  height: number
  children: ReactNode
}

/** A decorative picture that takes only the height that its siblings in a column leave free. */
export function ShrinkablePicture({ height, children }: ShrinkablePictureProps) {
  const [availableHeight, setAvailableHeight] = useState(0)
  const scale = Math.min(1, availableHeight / height)
  return (
    <View
      aria-hidden
      className="w-full grow basis-0"
      style={{ maxHeight: height }}
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {scale >= MIN_SCALE && (
        <View
          className="absolute inset-x-0 top-0 items-center"
          style={{ transform: [{ scale }], transformOrigin: "top" }}
        >
          {children}
        </View>
      )}
    </View>
  )
}
