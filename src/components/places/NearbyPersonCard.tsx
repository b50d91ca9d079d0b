import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Avatar } from "@/components/people/Avatar"
import { Text } from "@/components/ui/Text"
import { useOpenPerson } from "@/hooks/useOpenPerson"
import type { NearbyPerson } from "@/lib/places/nearby"

/** A fix is no more precise than this. */
const DISTANCE_STEP_M = 10

/** One person in type large enough to read at a glance. */
export function NearbyPersonCard({ entry: { person }, place, distanceM }: NearbyPerson) {
  const { t } = useTranslation()
  const openPerson = useOpenPerson()
  const roundedDistanceM = Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M
  const distanceText =
    roundedDistanceM > DISTANCE_STEP_M
      ? t("nearYou.distance", { distanceM: roundedDistanceM })
      : t("nearYou.here")
  const subtitle = [person.pronunciation, person.role].filter(Boolean).join(" · ")
  const placeText = [place.label, distanceText].filter(Boolean).join(" · ")

  return (
    <Pressable
      role="button"
      aria-label={[person.name, subtitle, person.hook, placeText].filter(Boolean).join(", ")}
      className="mb-3 gap-3 rounded-card bg-card p-4 active:opacity-60"
      onPress={() => openPerson(person.id)}
    >
      <View className="flex-row items-center gap-4">
        <Avatar person={person} size={84} />
        <View className="flex-1 gap-0.5">
          <Text variant="title" className="text-[28px] leading-[32px]">
            {person.name}
          </Text>
          {subtitle !== "" && <Text variant="secondary">{subtitle}</Text>}
        </View>
      </View>
      {!!person.hook && (
        <Text className="text-[20px] font-semibold leading-[26px]">{person.hook}</Text>
      )}
      <Text variant="label" className="text-teal-label">
        {placeText}
      </Text>
    </Pressable>
  )
}
