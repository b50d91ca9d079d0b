import CircleCheck from "lucide-react-native/icons/circle-check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { HookOffer } from "@/components/memoryHooks/HookOffer"
import { ReminderOffer } from "@/components/reminders/ReminderOffer"
import { IconTile } from "@/components/ui/IconTile"
import { SpringIn } from "@/components/ui/SpringIn"
import { Text } from "@/components/ui/Text"
import { usePlaceLabel } from "@/hooks/usePlaceLabel"
import { selectEntry } from "@/lib/people/entries"
import { useRecordStore } from "@/lib/records/store"

/** What Capture shows after a save. */
export function SavedOffers({ personId }: { personId: string }) {
  const { t } = useTranslation()
  const entry = useRecordStore(records => selectEntry(records, personId))
  const placeLabel = usePlaceLabel(entry?.place ?? null)
  if (!entry) return null

  return (
    <>
      <View className="flex-row items-center gap-3">
        <SpringIn>
          <IconTile icon={CircleCheck} hue="green" size={48} />
        </SpringIn>
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {t("capture.saved", { name: entry.person.name })}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {placeLabel}
          </Text>
        </View>
      </View>
      <HookOffer entry={entry} />
      <ReminderOffer personId={personId} />
    </>
  )
}
