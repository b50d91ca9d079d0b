import { useWindowDimensions } from "react-native"

const WIDE_LAYOUT_MIN_WIDTH = 768

/** The width of the People list in the wide layout, beside the detail pane. */
export const LIST_PANE_WIDTH = 380

export function useIsWideLayout() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH
}
