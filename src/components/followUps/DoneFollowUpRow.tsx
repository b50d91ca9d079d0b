import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRecordStore } from "@/lib/records/store"
import type { FollowUp } from "@/lib/records/types"

import { CheckCircle } from "./CheckCircle"
import { useFollowUpActions } from "./useFollowUpActions"

type DoneFollowUpRowProps = {
  followUp: FollowUp
  /** Called before an action that removes the row. */
  onRemove: () => void
}

export function DoneFollowUpRow({ followUp, onRemove }: DoneFollowUpRowProps) {
  const { t } = useTranslation()
  const { formatRecentTime } = useDateFormat()
  const { reopen, deleteWithUndo } = useFollowUpActions()
  const { label, personId, updatedAt } = followUp
  const name = useRecordStore(records => records.people.get(personId)?.name)

  function removeRow(action: (target: FollowUp) => Promise<boolean>) {
    onRemove()
    void action(followUp)
  }

  return (
    <View className="flex-row items-center px-1.5">
      <Pressable
        role="button"
        aria-label={t("followUps.reopenItem", { label })}
        className="size-11 items-center justify-center active:opacity-60"
        onPress={() => removeRow(reopen)}
      >
        <CheckCircle />
      </Pressable>
      <View className="flex-1 py-2.5 pl-1 pr-2">
        <Text className="font-bold text-muted-foreground line-through">{label}</Text>
        <Text className="text-[14px] leading-[19px] text-muted-foreground">
          {name} · {formatRecentTime(updatedAt)}
        </Text>
      </View>
      <IconButton
        icon={Trash}
        color="muted-foreground"
        label={t("followUps.deleteItem", { label })}
        onPress={() => removeRow(deleteWithUndo)}
      />
    </View>
  )
}
