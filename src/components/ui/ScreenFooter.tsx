import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClasses } from "@/lib/theme/mergeClasses"

import { EdgeFade } from "./EdgeFade"
import { useToastClearance } from "./toast/toastClearance"

/** The buttons below a screen's scrolling content. The content fades out, and toasts stay above. */
export function ScreenFooter({ className, children }: { className?: string; children: ReactNode }) {
  const handleLayout = useToastClearance()
  return (
    <View className={mergeClasses("gap-1 px-4 pb-3 pt-1", className)} onLayout={handleLayout}>
      <EdgeFade />
      {children}
    </View>
  )
}
