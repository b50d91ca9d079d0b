import { ANIMATION_SOURCE, ANIMATION_STATUS, useBottomSheetInternal } from "@gorhom/bottom-sheet"
import { useAnimatedReaction } from "react-native-reanimated"

/**
 * Redirects an animation whose target is no longer the sheet's open position. Render it inside
 * `BottomSheet`, which animates after each height change but ignores a new target that equals the
 * current position. When one change cancels another, as the container's and the content's do on
 * rotation or two keyboard events can, the first animation would otherwise run to its end.
 */
export function SheetPositionCorrector() {
  const { animatedAnimationState, animatedDetentsState, animatedPosition, animateToPosition } =
    useBottomSheetInternal()

  useAnimatedReaction(
    () => animatedPosition.get(),
    () => {
      const { status, nextIndex, nextPosition } = animatedAnimationState.get()
      const openPosition = animatedDetentsState.get().detents?.[0]
      const isOpening = status === ANIMATION_STATUS.RUNNING && nextIndex === 0
      if (isOpening && openPosition !== undefined && openPosition !== nextPosition) {
        animateToPosition(openPosition, ANIMATION_SOURCE.SNAP_POINT_CHANGE)
      }
    }
  )

  return null
}
