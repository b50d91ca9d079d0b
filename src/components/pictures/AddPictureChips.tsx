import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { useServices } from "@/hooks/useServices"
import { createPersonTarget } from "@/lib/images/createPersonTarget"
import { PICTURE_FIELDS } from "@/lib/images/pictures"
import type { Person } from "@/lib/records/types"

import { addPicture, PICTURE_ICONS } from "./pictureActions"

/** A chip for each picture that the person lacks. */
export function AddPictureChips({ person }: { person: Person }) {
  const { t } = useTranslation()
  const services = useServices()
  return PICTURE_FIELDS.filter(field => !person[field]).map(field => (
    <Chip
      key={field}
      icon={PICTURE_ICONS[field]}
      trailingIcon={Plus}
      label={t(`pictures.${field}.label`)}
      accessibilityLabel={t(`pictures.${field}.add`)}
      onPress={() => addPicture(services, field, createPersonTarget(services, person.id, field))}
    />
  ))
}
