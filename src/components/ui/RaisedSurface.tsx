import type { ReactNode } from "react"
import { View } from "react-native"

import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

const EDGE_HEIGHT = 4

type RaisedSurfaceProps = { hue: Hue; isPressed: boolean; className?: string; children: ReactNode }

/**
 * The face of a raised button above its hard edge. A press moves the face onto the edge. Both fill
 * the parent by absolute position: with `grow`, Yoga would stretch the button to its row's height.
 */
export function RaisedSurface({ hue, isPressed, className, children }: RaisedSurfaceProps) {
  const layerClasses = "absolute inset-x-0 rounded-control"
  const transform = [{ translateY: isPressed ? EDGE_HEIGHT : 0 }]
  return (
    <>
      <View
        className={mergeClasses(layerClasses, HUE_CLASSES[hue].shadow)}
        style={{ top: EDGE_HEIGHT, bottom: 0 }}
      />
      <View
        className={mergeClasses(layerClasses, HUE_CLASSES[hue].fill)}
        style={{ top: 0, bottom: EDGE_HEIGHT, transform }}
      />
      <View className={className} style={{ marginBottom: EDGE_HEIGHT, transform }}>
        {children}
      </View>
    </>
  )
}
