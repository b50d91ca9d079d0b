import { delay } from "es-toolkit/promise/delay"
import { useState } from "react"
import { Pressable, View } from "react-native"

import { SpringIn } from "@/components/ui/SpringIn"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { CheckCircle } from "./CheckCircle"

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
      {isChecked ? (
        <SpringIn>
          <CheckCircle />
        </SpringIn>
      ) : (
        <View
          className={mergeClasses(
            "size-[26px] rounded-full border-2",
            isOverdue ? "border-red-label" : "border-muted-foreground"
          )}
        />
      )}
    </Pressable>
  )
}
