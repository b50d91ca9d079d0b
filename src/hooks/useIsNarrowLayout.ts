import { useWindowDimensions } from "react-native"

const MIN_REGULAR_WIDTH = 360

/** True on the smallest phones, where a row of controls needs its compact form. */
export function useIsNarrowLayout() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH
}
