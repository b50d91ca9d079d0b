import { FlashList } from "@shopify/flash-list"
import Navigation from "lucide-react-native/icons/navigation"
import { useTranslation } from "react-i18next"

import { LIST_PROPS } from "@/components/people/listProps"
import { NearbyPersonCard } from "@/components/places/NearbyPersonCard"
import { useNearbyPeople } from "@/components/places/useNearbyPeople"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"
import type { ScreenProps } from "@/navigation/routes"

export function NearYouScreen({ navigation }: ScreenProps<"NearYou">) {
  const { t } = useTranslation()
  const nearbyPeople = useNearbyPeople()

  return (
    <Screen>
      <StackHeader title={t("nearYou.title")} />
      {nearbyPeople.length > 0 ? (
        <FlashList
          {...LIST_PROPS}
          data={nearbyPeople}
          keyExtractor={({ entry }) => entry.person.id}
          renderItem={({ item }) => <NearbyPersonCard {...item} />}
        />
      ) : (
        <EmptyState
          icon={Navigation}
          hue="teal"
          title={t("nearYou.empty.title")}
          message={t("nearYou.empty.message")}
        >
          <Button label={t("nearYou.empty.action")} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  )
}
