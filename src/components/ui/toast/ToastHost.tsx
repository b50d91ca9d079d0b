import Check from "lucide-react-native/icons/check"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"

import { useKeyboardHeight } from "@/hooks/useKeyboardHeight"

import { Icon } from "../Icon"
import { Text } from "../Text"
import {
  hideToast,
  positionToast,
  reportFailure,
  type ScheduledToast,
  type ToastContent,
} from "./showToast"
import { useFooterHeight } from "./toastClearance"
import { useIsOverlayVisible } from "./visibleOverlay"

const GAP = 12

const TOAST_CONFIG: ToastConfig = {
  info: ({ isVisible, position, props }) => {
    if (!isVisible) return null
    const toast = props as ScheduledToast
    return position === "top" ? <TopToast toast={toast} /> : <BottomToast toast={toast} />
  },
}

export function ToastHost() {
  const insets = useSafeAreaInsets()
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 8}
      bottomOffset={insets.bottom}
      // The library avoids the keyboard on iOS only. `BottomToast` does on both platforms.
      avoidKeyboard={false}
    />
  )
}

/** Moves to the bottom when its sheet or dialog closes, because it would cover the Back button. */
function TopToast({ toast }: { toast: ScheduledToast }) {
  const isOverlayVisible = useIsOverlayVisible()
  useEffect(() => {
    if (!isOverlayVisible) positionToast(toast, "bottom")
  }, [isOverlayVisible, toast])
  return <ToastView {...toast} />
}

/** Stays above the screen's footer and the keyboard, and is hidden while a later overlay is open. */
function BottomToast({ toast }: { toast: ScheduledToast }) {
  const insets = useSafeAreaInsets()
  const footerHeight = useFooterHeight()
  const keyboardHeight = useKeyboardHeight()
  const isOverlayVisible = useIsOverlayVisible()
  if (isOverlayVisible) return null

  const marginBottom = Math.max(footerHeight, keyboardHeight - insets.bottom) + GAP
  return (
    <View testID="bottom-toast" className="w-full items-center" style={{ marginBottom }}>
      <ToastView {...toast} />
    </View>
  )
}

function ToastView({ message, isError, onUndo }: ToastContent) {
  const { t } = useTranslation()
  return (
    <View className="w-full max-w-md px-4">
      <View className="min-h-12 flex-row items-center rounded-control bg-foreground pl-4 pr-1">
        <Icon icon={isError ? CircleAlert : Check} color="background" size={18} strokeWidth={2.4} />
        <Text
          variant="label"
          className="my-3 ml-3 mr-2 flex-1 text-background"
          numberOfLines={isError ? undefined : 3}
        >
          {message}
        </Text>
        {onUndo && (
          <Pressable
            role="button"
            aria-label={t("common.undo")}
            className="min-h-11 justify-center px-3 active:opacity-60"
            onPress={() => {
              hideToast()
              void reportFailure(onUndo())
            }}
          >
            <Text variant="label" className="font-bold text-background underline">
              {t("common.undo")}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  )
}
