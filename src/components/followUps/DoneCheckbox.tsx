import { delay } from "es-toolkit/promise/delay"
import Check from "lucide-react-native/icons/check"
import { useState } from "react"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { mergeClasses } from "@/lib/theme/mergeClasses"

/** The row stays this long, so that a double tap does not complete the row that moves up. */
const CHECKED_DURATION_MS = 300

type DoneCheckboxProps = { label: string; isOverdue: boolean; onDone: () => Promise<unknown> }

export function DoneCheckbox({ label, isOverdue, onDone }: DoneCheckboxProps) {
  const [isChecked, setIsChecked] = useState(false)

  async function handlePress() {
    setIsChecked(true)
    await delay(CHECKED_DURATION_MS)
    await onDone()
    setIsChecked(false)
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isChecked}
      className="size-11 items-center justify-center active:opacity-60"
      onPress={() => void handlePress()}
    >
      <View
        className={mergeClasses(
          "size-[26px] items-center justify-center rounded-full border-2",
          isOverdue ? "border-red-label" : "border-muted-foreground",
          isChecked && "border-green-fill bg-green-fill"
        )}
      >
        {isChecked && <Icon icon={Check} color="on-fill" size={16} strokeWidth={3} />}
      </View>
    </Pressable>
  )
}
