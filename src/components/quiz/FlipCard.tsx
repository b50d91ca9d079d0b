import { useEffect, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

export type CardSide = "front" | "back"

const FLIP_SPRING = { mass: 1, stiffness: 260, damping: 30, overshootClamping: true }
const FADE_TIMING = { duration: 180, reduceMotion: ReduceMotion.Never }
const PERSPECTIVE = 1400

type FlipCardProps = { side: CardSide; front: ReactNode; back: ReactNode }

/**
 * Turns in 3D, or fades when reduced motion is on. The other side is mounted only during a turn.
 * Give each card its own `key`, so that a new card starts on its front instead of turning back.
 */
export function FlipCard({ side, front, back }: FlipCardProps) {
  const isMotionReduced = useReducedMotion()
  /** 0 shows the front, and 1 the back. */
  const progress = useSharedValue(side === "front" ? 0 : 1)
  const [settledSide, setSettledSide] = useState(side)

  useEffect(() => {
    const target = side === "front" ? 0 : 1
    const handleEnd = (isFinished?: boolean) => {
      "worklet"
      if (isFinished) scheduleOnRN(setSettledSide, side)
    }
    progress.set(
      isMotionReduced
        ? withTiming(target, FADE_TIMING, handleEnd)
        : withSpring(target, FLIP_SPRING, handleEnd)
    )
  }, [side, isMotionReduced, progress])

  return (
    <View className="flex-1">
      {(["front", "back"] as const).map(
        face =>
          (face === side || face === settledSide) && (
            <CardFace key={face} face={face} isActive={face === side} progress={progress}>
              {face === "front" ? front : back}
            </CardFace>
          )
      )}
    </View>
  )
}

type CardFaceProps = {
  face: CardSide
  isActive: boolean
  progress: SharedValue<number>
  children: ReactNode
}

function CardFace({ face, isActive, progress, children }: CardFaceProps) {
  const isMotionReduced = useReducedMotion()
  const animatedStyle = useAnimatedStyle(() => {
    // The fraction of a half turn by which this face is turned away from the user.
    const turn = face === "front" ? progress.get() : progress.get() - 1
    if (isMotionReduced) return { opacity: 1 - Math.abs(turn) }
    return {
      opacity: Math.abs(turn) < 0.5 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${turn * 180}deg` }],
    }
  })

  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: isActive ? "auto" : "none" },
        animatedStyle,
      ]}
    >
      <View className="flex-1 overflow-hidden rounded-sheet bg-card">{children}</View>
    </Animated.View>
  )
}
