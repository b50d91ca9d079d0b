import Check from "lucide-react-native/icons/check"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"

/** The mark of a follow-up that is done. */
export function CheckCircle() {
  return (
    <View className="size-[26px] items-center justify-center rounded-full bg-green-fill">
      <Icon icon={Check} color="on-fill" size={16} strokeWidth={3} />
    </View>
  )
}
