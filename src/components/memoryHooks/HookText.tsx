import { Text } from "@/components/ui/Text"

/** A longer hook is a sentence, and is set as body text. */
const MAX_LARGE_HOOK_LENGTH = 60

export function HookText({ hook }: { hook: string }) {
  const isLong = hook.length > MAX_LARGE_HOOK_LENGTH
  return (
    <Text className={isLong ? "font-semibold" : "text-[19px] font-bold leading-[25px]"}>
      {hook}
    </Text>
  )
}
