import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import MapPin from "lucide-react-native/icons/map-pin"
import { useState } from "react"
import { useController, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { FolderChip } from "@/components/folders/FolderChip"
import { DetailFields } from "@/components/person/DetailFields"
import { CapturePictureFields } from "@/components/pictures/CapturePictureFields"
import { FreeSlotNotice } from "@/components/purchase/FreeSlotNotice"
import { Chip } from "@/components/ui/Chip"
import { FormTextField } from "@/components/ui/FormTextField"
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout"
import type { CaptureValues } from "@/lib/capture/form"
import type { PlaceDetection } from "@/lib/places/detectPlace"

import { CaptureNameField } from "./CaptureNameField"
import { PlaceChip } from "./PlaceChip"

type CaptureFieldsProps = {
  detection: PlaceDetection
  startsListening: boolean
  correctTypedName: (text: string) => string
  onSubmit: () => void
}

const ALWAYS_VISIBLE_FIELDS = ["name", "hook", "placeLabel"]

export function CaptureFields({
  detection,
  startsListening,
  correctTypedName,
  onSubmit,
}: CaptureFieldsProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrowLayout()
  const { errors } = useFormState<CaptureValues>()
  const { field: folderField } = useController<CaptureValues, "folderIds">({ name: "folderIds" })
  const detectedLabel = useStore(detection, state => state.place.label)
  const [isEditingPlace, setIsEditingPlace] = useState(false)
  const [isExpandedByUser, setIsExpandedByUser] = useState(false)
  const hasDetailError = Object.keys(errors).some(name => !ALWAYS_VISIBLE_FIELDS.includes(name))
  const isExpanded = isExpandedByUser || hasDetailError

  return (
    <>
      <CaptureNameField
        startsListening={startsListening}
        correctTypedName={correctTypedName}
        onSubmit={onSubmit}
      />
      <FormTextField
        name="hook"
        label={t("fields.hook")}
        isLabelHidden
        icon={Lightbulb}
        placeholder={t("fields.hookPlaceholder")}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
      <View className="-my-1 flex-row items-center gap-1.5">
        <PlaceChip detection={detection} onPress={() => setIsEditingPlace(!isEditingPlace)} />
        <View className="max-w-[38%]">
          <FolderChip
            folderIds={folderField.value}
            isCompact={isNarrow}
            onChange={folderField.onChange}
          />
        </View>
        <View className="ml-auto">
          <Chip
            label={t(isExpanded ? "capture.less" : "capture.more")}
            trailingIcon={isExpanded ? ChevronUp : ChevronDown}
            onPress={() => setIsExpandedByUser(!isExpanded)}
          />
        </View>
      </View>
      {(isEditingPlace || errors.placeLabel) && (
        <FormTextField
          name="placeLabel"
          label={t("fields.place")}
          isLabelHidden
          icon={MapPin}
          placeholder={detectedLabel ?? t("fields.placePlaceholder")}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => setIsEditingPlace(false)}
        />
      )}
      {isExpanded && (
        <>
          <CapturePictureFields />
          <DetailFields />
        </>
      )}
      <FreeSlotNotice />
    </>
  )
}
