import MapPinOff from "lucide-react-native/icons/map-pin-off"
import { useTranslation } from "react-i18next"

import { PlaceDetail } from "@/components/places/PlaceDetail"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { LoadingState } from "@/components/ui/LoadingState"
import { Screen } from "@/components/ui/Screen"
import { selectPlaceGroup } from "@/lib/places/groups"
import { useRecordStore } from "@/lib/records/store"
import type { ScreenProps } from "@/navigation/routes"

export function PlaceScreen({ route, navigation }: ScreenProps<"Place">) {
  const { t } = useTranslation()
  const group = useRecordStore(records => selectPlaceGroup(records, route.params.placeKey))
  const isComplete = useRecordStore(state => state.isComplete)

  return (
    <Screen>
      {!isComplete && <LoadingState />}
      {isComplete && group && <PlaceDetail group={group} />}
      {isComplete && !group && (
        <EmptyState icon={MapPinOff} hue="teal" title={t("places.missing")}>
          <Button label={t("common.back")} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  )
}
