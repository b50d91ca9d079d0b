import Check from "lucide-react-native/icons/check"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"

import { Icon } from "../Icon"
import { selectIsOverlayOpen, useOverlayStore } from "../overlay/overlayStore"
import { Text } from "../Text"
import { hideToast, reportFailure, type ToastContent } from "./showToast"
import { useBottomClearance } from "./useBottomClearance"

const TOAST_CONFIG: ToastConfig = {
  info: ({ isVisible, position, props }) => {
    if (!isVisible) return null
    const content = props as ToastContent
    return position === "top" ? <ToastView {...content} /> : <BottomToast {...content} />
  },
}

export function ToastHost() {
  const insets = useSafeAreaInsets()
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 8}
      bottomOffset={insets.bottom}
      keyboardOffset={0}
    />
  )
}

/** Follows the current screen's controls, and is hidden while a later sheet or dialog is open. */
function BottomToast(content: ToastContent) {
  const clearance = useBottomClearance()
  const isOverlayOpen = useOverlayStore(selectIsOverlayOpen)
  if (isOverlayOpen) return null
  return (
    <View className="w-full items-center" style={{ marginBottom: clearance }}>
      <ToastView {...content} />
    </View>
  )
}

function ToastView({ message, isError, onUndo }: ToastContent) {
  const { t } = useTranslation()
  return (
    <View className="w-full max-w-md px-4">
      <View className="min-h-12 flex-row items-center rounded-control bg-foreground pl-4 pr-1">
        <Icon icon={isError ? CircleAlert : Check} color="background" size={18} strokeWidth={2.4} />
        <Text variant="label" className="my-3 ml-3 mr-2 flex-1 text-background" numberOfLines={3}>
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
