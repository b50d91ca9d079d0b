import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"

type DoneToggleProps = { doneCount: number; isExpanded: boolean; onPress: () => void }

/** Shows or hides the follow-ups that are done. */
export function DoneToggle({ doneCount, isExpanded, onPress }: DoneToggleProps) {
  const { t } = useTranslation()
  return (
    <Button
      variant="plain"
      isCompact
      icon={isExpanded ? ChevronUp : ChevronDown}
      label={isExpanded ? t("followUps.hideDone") : t("followUps.showDone", { doneCount })}
      onPress={onPress}
    />
  )
}
