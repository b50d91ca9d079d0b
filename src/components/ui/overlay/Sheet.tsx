import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet"
import { useEffect, useRef, type ReactNode } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useKeyboardHeight } from "@/hooks/useKeyboardHeight"
import { SPRING } from "@/lib/theme/motion"

import { Text } from "../Text"
import { Backdrop } from "./Backdrop"
import { setHasUnsavedChanges } from "./overlayStore"
import { SheetPositionCorrector } from "./SheetPositionCorrector"
import { confirmDiscard } from "./showDialog"
import { useOverlay } from "./useOverlay"
import { useScrollToFocusedInput } from "./useScrollToFocusedInput"

const MAX_WIDTH = 520
/** The drag handle, and a strip of backdrop that stays tappable above it. */
const TOP_CLEARANCE = 48

type SheetProps = {
  title: string
  subtitle?: string
  isTitleHidden?: boolean
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean
  children: ReactNode
}

/** A bottom sheet as tall as its content. Show it with `openOverlay`. */
export function Sheet({
  title,
  subtitle,
  isTitleHidden,
  footer,
  hasUnsavedChanges,
  children,
}: SheetProps) {
  const { id, close, isClosing } = useOverlay()
  const sheetRef = useRef<BottomSheet>(null)
  const window = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const { scrollViewRef, contentRef, handleScroll, handleLayout } = useScrollToFocusedInput(
    keyboardHeight > 0
  )

  useEffect(() => {
    if (isClosing) sheetRef.current?.close()
  }, [isClosing])

  useEffect(() => setHasUnsavedChanges(id, !!hasUnsavedChanges), [id, hasUnsavedChanges])

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) close()
  }

  return (
    <>
      <Backdrop onDismiss={requestClose} />
      <BottomSheet
        ref={sheetRef}
        // Otherwise VoiceOver reads the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SPRING}
        enablePanDownToClose={!hasUnsavedChanges}
        enableContentPanningGesture={false}
        containerStyle={{ marginHorizontal: Math.max(0, (window.width - MAX_WIDTH) / 2) }}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={close}
      >
        <SheetPositionCorrector />
        <BottomSheetView>
          {/* The sheet grows by the keyboard's height, which lifts the content above it. */}
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={requestClose}
            collapsable={false}
            style={{
              maxHeight: window.height - insets.top - TOP_CLEARANCE,
              paddingBottom: Math.max(keyboardHeight, insets.bottom),
            }}
          >
            <ScrollView
              ref={scrollViewRef}
              className="shrink grow-0"
              keyboardShouldPersistTaps="always"
              onScroll={handleScroll}
              scrollEventThrottle={16}
              onLayout={handleLayout}
            >
              <View ref={contentRef} className={footer ? "gap-3 px-4 pb-1" : "gap-3 px-4 pb-3"}>
                {!isTitleHidden && (
                  <Text role="heading" variant="heading" className="px-1">
                    {title}
                  </Text>
                )}
                {!!subtitle && (
                  <Text variant="secondary" className="-mt-2.5 px-1">
                    {subtitle}
                  </Text>
                )}
                {children}
              </View>
            </ScrollView>
            {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </>
  )
}

// The library's own background and handle announce themselves in English.
function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-sheet bg-card" />
}

function SheetHandle() {
  return (
    <View className="h-7 items-center pt-2.5">
      <View className="h-[5px] w-10 rounded-full bg-muted-foreground/30" />
    </View>
  )
}
