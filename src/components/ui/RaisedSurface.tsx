import type { ReactNode } from "react"
import { View } from "react-native"

import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

const EDGE_HEIGHT = 4

type RaisedSurfaceProps = { hue: Hue; isPressed: boolean; className?: string; children: ReactNode }

/** The face of a raised button above its hard edge. A press moves the face onto the edge. */
export function RaisedSurface({ hue, isPressed, className, children }: RaisedSurfaceProps) {
  return (
    <View className="grow" style={{ paddingBottom: EDGE_HEIGHT }}>
      <View
        className={mergeClasses(
          "absolute inset-x-0 bottom-0 rounded-control",
          HUE_CLASSES[hue].shadow
        )}
        style={{ top: EDGE_HEIGHT }}
      />
      <View
        className={mergeClasses("grow rounded-control", HUE_CLASSES[hue].fill, className)}
        style={{ transform: [{ translateY: isPressed ? EDGE_HEIGHT : 0 }] }}
      >
        {children}
      </View>
    </View>
  )
}
