import { useTranslation } from "react-i18next"

import type { PlaceGroup } from "@/lib/places/groups"

export function usePlaceGroupTitle({ place }: PlaceGroup) {
  const { t } = useTranslation()
  return place?.label ?? t(place ? "places.unlabelled" : "common.noLocation")
}
