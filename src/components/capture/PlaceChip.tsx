import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapPin from "lucide-react-native/icons/map-pin"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import Pencil from "lucide-react-native/icons/pencil"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { Chip } from "@/components/ui/Chip"
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout"
import { usePlaceLabel } from "@/hooks/usePlaceLabel"
import type { CaptureValues } from "@/lib/capture/form"
import type { PlaceDetection } from "@/lib/places/detectPlace"
import { applyTypedLabel, hasPin } from "@/lib/places/placeDetails"

export function PlaceChip({
  detection,
  onPress,
}: {
  detection: PlaceDetection
  onPress: () => void
}) {
  const { t } = useTranslation()
  const { place: detectedPlace, isLocating } = useStore(detection)
  // In a narrow window the pencil would truncate even a short label.
  const hasPencil = !useIsNarrowLayout()
  const typedLabel = useWatch<CaptureValues, "placeLabel">({ name: "placeLabel" })
  const place = applyTypedLabel(detectedPlace, typedLabel)
  const placeLabel = usePlaceLabel(place)

  const isWaiting = isLocating && place.label === null
  const isKnown = !isWaiting && (place.label !== null || hasPin(place))
  const label = isWaiting ? t("capture.locating") : placeLabel
  const unknownIcon = isWaiting ? LocateFixed : MapPinOff

  return (
    <Chip
      label={label}
      accessibilityLabel={t("places.editNamed", { label })}
      hue={isKnown ? "teal" : undefined}
      icon={isKnown ? MapPin : unknownIcon}
      trailingIcon={hasPencil ? Pencil : undefined}
      onPress={onPress}
    />
  )
}
