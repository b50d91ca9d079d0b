import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Text } from "../Text"
import { Backdrop } from "./Backdrop"
import { useOverlay } from "./useOverlay"

type DialogProps = { title: string; message?: string; actions: ReactNode; children?: ReactNode }

/** A centred question. Show it with `openOverlay`, or use `showDialog`. */
export function Dialog({ title, message, actions, children }: DialogProps) {
  const { close } = useOverlay()
  const insets = useSafeAreaInsets()
  return (
    <Backdrop onDismiss={close}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center px-5"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={close}
          collapsable={false}
          className="my-5 w-full max-w-sm shrink rounded-sheet bg-card p-5"
        >
          <ScrollView className="shrink grow-0" contentContainerClassName="gap-2">
            <Text role="heading" variant="heading" className="text-[20px] leading-[26px]">
              {title}
            </Text>
            {!!message && <Text className="text-muted-foreground">{message}</Text>}
            {children}
          </ScrollView>
          <View className="gap-2 pt-4">{actions}</View>
        </View>
      </View>
    </Backdrop>
  )
}
